import { DOMAIN_DEFINITIONS } from '@/lib/content/domains';
import {
  CHECK_IN_METRICS,
  CHECK_TYPES,
  type CheckType,
  type Domain,
  type NormMetric,
} from '@/lib/content/taxonomy';

import { isOneOf } from './collections';
import type { Goal, HealthConnectionState } from './entities';
import { getGoalWeights } from './goals/goal-rules';
import type { DomainScores } from './scoring/evaluation';

/** Where the user supplies a metric. */
export type InputStep = CheckType | 'checkIn' | 'health';

export const INPUT_STEP_LABELS: Record<InputStep, string> = {
  chairStand: 'Do the chair stand',
  balance4: 'Do the balance check',
  singleLeg: 'Do the single-leg stand',
  grip: 'Enter your grip strength',
  checkIn: 'Do your weekly check-in',
  health: 'Connect health data',
};

export function getInputStep(metric: NormMetric): InputStep {
  if (isOneOf(CHECK_TYPES, metric)) return metric;
  return isOneOf(CHECK_IN_METRICS, metric) ? 'checkIn' : 'health';
}

/** Returns the step that would give `domain` a score. */
export function getDomainInputStep(domain: Domain): InputStep {
  return getInputStep(DOMAIN_DEFINITIONS[domain].inputs[0].metric);
}

/** Lists the goal's domains without data, by descending weight. */
export function listMissingDomains(goal: Goal, domains: DomainScores): Domain[] {
  return getGoalWeights(goal)
    .filter(({ domain }) => domains[domain] === null)
    .sort((a, b) => b.weight - a.weight)
    .map(({ domain }) => domain);
}

/** Lists the steps that would fill the goal's domains without data. The optional health step is last. */
export function listMissingSteps(goal: Goal, domains: DomainScores): InputStep[] {
  const steps = new Set(listMissingDomains(goal, domains).map(getDomainInputStep));
  return [...steps].sort((a, b) => Number(a === 'health') - Number(b === 'health'));
}

export function getInputStepLabel(
  step: InputStep,
  healthConnection: HealthConnectionState,
): string {
  return step === 'health' && healthConnection === 'connected'
    ? 'Check your health data'
    : INPUT_STEP_LABELS[step];
}
