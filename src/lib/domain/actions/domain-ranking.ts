import { sum } from 'simple-statistics';

import { type Domain, DOMAINS, type GoalStatus } from '@/lib/content/taxonomy';
import { getGoalWeights } from '@/lib/domain/goals/goal-rules';
import type { Evaluation, GoalTrajectory } from '@/lib/domain/scoring/evaluation';

const RISK_BY_STATUS: Record<GoalStatus, number> = { Strong: 1, OnTrack: 2, AtRisk: 3 };
const RISK_WITHOUT_STATUS = 2;
const SCORE_WITHOUT_DATA = 50;
const ROTATION_WINDOW_WEEKS = 4;
const MAX_LEAD_WEEKS_IN_WINDOW = 3;
const FALL_RISK_BALANCE_FACTOR = 8;

export interface DomainBenefit {
  domain: Domain;
  benefit: number;
}

function getRiskWeight({ goal, projection }: GoalTrajectory, domain: Domain): number {
  const risk = projection ? RISK_BY_STATUS[projection.headline.status] : RISK_WITHOUT_STATUS;
  return risk * (getGoalWeights(goal).find((entry) => entry.domain === domain)?.weight ?? 0);
}

/** Orders the domains by the sum over goals of risk × weight × gap. The lower score breaks a tie. */
export function rankDomains({
  domains,
  trajectories,
}: Pick<Evaluation, 'domains' | 'trajectories'>): DomainBenefit[] {
  const getGap = (domain: Domain): number => 100 - (domains[domain] ?? SCORE_WITHOUT_DATA);
  return DOMAINS.map((domain) => ({
    domain,
    benefit:
      sum(trajectories.map((trajectory) => getRiskWeight(trajectory, domain))) * getGap(domain),
  })).sort((a, b) => b.benefit - a.benefit || getGap(b.domain) - getGap(a.domain));
}

/**
 * Orders the domains for a user with one action a week, who would otherwise train one domain all
 * year. The first domain leads 3 weeks in 5. The other 2 go to the domain with the highest product
 * of its benefit and the weeks since it last led.
 *
 * @param pastLeadDomains The domain of rank 1 in each past week, oldest first.
 * @param hasFallRisk Gives balance about half of the other weeks.
 */
export function rotateDomains(
  ranking: readonly DomainBenefit[],
  pastLeadDomains: readonly Domain[],
  hasFallRisk: boolean,
): Domain[] {
  const [first, ...others] = ranking;
  const leadCount = pastLeadDomains
    .slice(-ROTATION_WINDOW_WEEKS)
    .filter((domain) => domain === first?.domain).length;
  const getPriority = ({ domain, benefit }: DomainBenefit): number =>
    benefit *
    (pastLeadDomains.length - pastLeadDomains.lastIndexOf(domain)) *
    (hasFallRisk && domain === 'balance' ? FALL_RISK_BALANCE_FACTOR : 1);
  const promoted =
    leadCount >= MAX_LEAD_WEEKS_IN_WINDOW
      ? others.filter(({ benefit }) => benefit > 0).sort((a, b) => getPriority(b) - getPriority(a))
      : [];
  return [...new Set([...promoted, ...ranking])].map(({ domain }) => domain);
}

/** Returns the id of the goal that gains most from `domain`; the user's order breaks a tie. */
export function findBenefitingGoalId(
  domain: Domain,
  trajectories: readonly GoalTrajectory[],
): string {
  const [best] = [...trajectories].sort(
    (a, b) => getRiskWeight(b, domain) - getRiskWeight(a, domain),
  );
  if (!best) throw new RangeError('trajectories must not be empty');
  return best.goal.id;
}
