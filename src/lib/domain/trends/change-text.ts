import type { HealthMetric, UnitSystem } from '@/lib/content/taxonomy';
import { formatMetricNumber, formatMetricValue } from '@/lib/domain/explanations/metric-text';

import type { HealthChange, HealthComparison } from './detect-changes';

const SENTENCE_SUBJECTS: Record<HealthMetric, string> = {
  steps: 'Your daily steps are',
  walkSpeed: 'Your walking speed is',
  sleepMin: 'Your time asleep is',
  restingHr: 'Your resting heart rate is',
  flights: 'Your stair climbing is',
};

/** Formats a headline without numbers: "Your daily steps are down". */
export function formatHealthChangeTitle({ metric, direction }: HealthChange): string {
  return `${SENTENCE_SUBJECTS[metric]} ${direction}`;
}

export function describeHealthComparison(
  { metric, recentValue, baselineValue }: HealthComparison,
  units: UnitSystem,
): string {
  const recentText = formatMetricValue(metric, recentValue, units);
  const baselineText = formatMetricNumber(metric, baselineValue, units);
  return `You averaged ${recentText} in the last 2 weeks, compared with ${baselineText} before.`;
}

export function describeHealthChange(change: HealthChange, units: UnitSystem): string {
  return `${formatHealthChangeTitle(change)}. ${describeHealthComparison(change, units)}`;
}
