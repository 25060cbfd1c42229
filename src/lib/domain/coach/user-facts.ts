import { DOMAIN_LABELS, STATUS_LABELS } from '@/lib/content/labels';
import { type CheckType, DOMAINS, type Joint, JOINTS } from '@/lib/content/taxonomy';
import type { CheckResult, Goal } from '@/lib/domain/entities';
import { describeDomain } from '@/lib/domain/explanations/domain-text';
import { getGoalTitle } from '@/lib/domain/goals/goal-rules';
import type { GoalProjection, TrajectoryPoint } from '@/lib/domain/scoring/evaluation';

import type { CoachContext } from './coach-types';

interface ProjectedGoal extends GoalProjection {
  goal: Goal;
}

/** Lists the goals that have enough data, lowest headline score first. */
export function listProjectedGoals({ evaluation }: CoachContext): ProjectedGoal[] {
  return evaluation.trajectories
    .flatMap(({ goal, projection }) => (projection ? { goal, ...projection } : []))
    .sort((a, b) => a.headline.score - b.headline.score);
}

export function describeGoalStatus(
  goal: Goal,
  { status, age }: TrajectoryPoint,
  { records }: CoachContext,
): string {
  return `“${getGoalTitle(goal, records.profile.units)}” is ${STATUS_LABELS[status]} at ${age}.`;
}

/** Lists the recent scored results of `type`, newest first. It is empty after an "unable" result. */
export function listScoredResults(
  type: CheckType,
  { records, evaluation }: CoachContext,
): CheckResult[] {
  if (!evaluation.inputs[type]) return [];
  return records.checkResults.filter((result) => result.type === type && !result.unable).reverse();
}

export function listPainfulJoints({ eligibility }: CoachContext): Joint[] {
  return JOINTS.filter((joint) => eligibility.limitations.includes(joint));
}

/** Lists the facts that every tier may see: age, ability scores and each goal's headline status. */
export function listUserFacts(context: CoachContext): string[] {
  const {
    evaluation,
    records: { profile },
  } = context;
  const domainFacts = DOMAINS.map((domain) => {
    const score = evaluation.domains[domain];
    return score === null
      ? `${DOMAIN_LABELS[domain]} has no score yet.`
      : `${DOMAIN_LABELS[domain]} scores ${score} out of 100. ${describeDomain(domain, evaluation, profile)}`;
  });
  const goalFacts = evaluation.trajectories.map(({ goal, projection }) =>
    projection
      ? `As an estimate, your goal ${describeGoalStatus(goal, projection.headline, context)}`
      : `Your goal “${getGoalTitle(goal, profile.units)}” needs more data.`,
  );
  return [`You are ${evaluation.age} years old.`, ...domainFacts, ...goalFacts];
}
