import { DOMAIN_LABELS } from '@/lib/content/labels';
import type { Domain } from '@/lib/content/taxonomy';
import type { Goal } from '@/lib/domain/entities';
import { formatDate } from '@/lib/domain/format';
import { getGoalWeights } from '@/lib/domain/goals/goal-rules';
import type { SafetyStatus } from '@/lib/domain/safety/safety-status';
import type { DomainScores, InputScores, TrajectoryPoint } from '@/lib/domain/scoring/evaluation';
import { TANDEM_STAGE_COUNT } from '@/lib/domain/scoring/score-measurement';

import { getDomainInputStep, type InputStep } from './domain-text';

export const ESTIMATE_NOTICE = 'An estimate, not a prediction';

export function formatAgeLabel(age: number, currentAge: number): string {
  return age === currentAge ? 'Now' : `At ${age}`;
}

/** Returns the main reason behind the status of `point`. */
export function describeStatusReason(
  point: TrajectoryPoint,
  reasonDomain: Domain,
  currentAge: number,
): string {
  const label = DOMAIN_LABELS[reasonDomain];
  if (point.age === currentAge) return `${label} has the most room to grow.`;
  switch (point.status) {
    case 'Strong':
      return `Keep up your ${label.toLowerCase()} habits to stay here.`;
    case 'OnTrack':
      return `Working on ${label.toLowerCase()} would help most.`;
    case 'AtRisk':
      return `Needs attention if nothing changes, ${label.toLowerCase()} most of all.`;
  }
}

/** Lists the steps that would fill the goal's domains without data, by descending weight. */
export function listMissingSteps(goal: Goal, domains: DomainScores): InputStep[] {
  const missingWeights = getGoalWeights(goal)
    .filter(({ domain }) => domains[domain] === null)
    .sort((a, b) => b.weight - a.weight);
  return [...new Set(missingWeights.map(({ domain }) => getDomainInputStep(domain)))];
}

/** Returns the fall risk note that is shown beside any status, or null. */
export function getFallRiskNote(safety: SafetyStatus, inputs: InputScores): string | null {
  const fall = safety.recentEvents.findLast(({ trigger }) => trigger === 'fall');
  if (fall) {
    return `You told us about a fall on ${formatDate(fall.reportedDate, 'monthDay')}. Whatever your status, it is worth telling your doctor.`;
  }
  if (inputs.balance4 && inputs.balance4.value < TANDEM_STAGE_COUNT) {
    return 'Not holding a heel-to-toe stand for 10 seconds is linked with falls. Whatever your status, it is worth telling your doctor.';
  }
  return null;
}
