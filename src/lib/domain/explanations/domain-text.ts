import { DOMAIN_LABELS } from '@/lib/content/labels';
import type { Domain, NormMetric } from '@/lib/content/taxonomy';
import type { UserProfile } from '@/lib/domain/entities';
import { formatCount } from '@/lib/domain/format';
import { getDomainInputStep, INPUT_STEP_LABELS } from '@/lib/domain/input-steps';
import { findReasonInput, listDomainsByScore } from '@/lib/domain/scoring/domain-scores';
import type { DomainScores, Evaluation } from '@/lib/domain/scoring/evaluation';
import {
  getRangePosition,
  getTypicalRanges,
  type RangePosition,
} from '@/lib/domain/scoring/typical-range';

import { formatMetricValue } from './metric-text';

export const RANGE_POSITION_LABELS: Record<RangePosition, string> = {
  below: 'below the typical range',
  within: 'typical for your age',
  above: 'above the typical range',
};

const INPUT_TEMPLATES: Record<Exclude<NormMetric, 'chairStand'>, (valueText: string) => string> = {
  balance4: (valueText) => `You held ${valueText} in the balance check.`,
  singleLeg: (valueText) => `You stood on one leg for ${valueText}.`,
  grip: (valueText) => `Your grip measured ${valueText}.`,
  activityDays: (valueText) => `You are active ${valueText} a week.`,
  strengthSessions: (valueText) => `You do ${valueText} of strength work a week.`,
  sleepQuality: (valueText) => `You rate your sleep ${valueText}.`,
  social: (valueText) => `You rate your time with others ${valueText}.`,
  mood: (valueText) => `You rate your mood ${valueText}.`,
  steps: (valueText) => `You take ${valueText} on a usual day.`,
  walkSpeed: (valueText) => `Your usual walking speed is ${valueText}.`,
  sleepMin: (valueText) => `You sleep about ${valueText} a day.`,
  restingHr: (valueText) => `Your resting heart rate is ${valueText}.`,
  flights: (valueText) => `You climb about ${valueText} a day.`,
};

/** Quotes one of the user's results in a sentence. */
export function describeInput(
  metric: NormMetric,
  value: number,
  age: number,
  { sex, units }: Pick<UserProfile, 'sex' | 'units'>,
): string {
  if (metric !== 'chairStand')
    return INPUT_TEMPLATES[metric](formatMetricValue(metric, value, units));
  const position = getRangePosition(value, getTypicalRanges(metric, { age, sex }));
  return `${formatCount(value, 'chair stand')} is ${RANGE_POSITION_LABELS[position]}.`;
}

/** Returns the "why" line of a domain score, or the step that would produce a score. */
export function describeDomain(
  domain: Domain,
  { inputs, age }: Evaluation,
  profile: Pick<UserProfile, 'sex' | 'units'>,
): string {
  const input = findReasonInput(domain, inputs);
  if (input) return describeInput(input.metric, input.value, age, profile);
  const step = getDomainInputStep(domain);
  return step === 'health'
    ? 'This needs 5 days of steps from your phone’s health data.'
    : `${INPUT_STEP_LABELS[step]} to get a score.`;
}

export function describeStrongestDomain(domains: DomainScores): string {
  const [strongest, secondStrongest] = listDomainsByScore(domains);
  return strongest && secondStrongest
    ? `${DOMAIN_LABELS[strongest]} is your strongest`
    : 'Each check fills in a petal';
}
