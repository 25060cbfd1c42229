import { DOMAIN_LABELS } from '@/lib/content/labels';
import type { UnitSystem } from '@/lib/content/taxonomy';
import { convertMetricValue, getMetricDecimalCount } from '@/lib/domain/explanations/metric-text';
import {
  capitalizeText,
  formatCount,
  formatDate,
  formatList,
  formatNumber,
  roundToDecimals,
} from '@/lib/domain/format';

import type { DomainEffort, Effort, EffortCategory, EffortDay } from './effort';
import type { MetricComparison } from './period-report';
import type { PeriodKind } from './report-period';

export const EFFORT_CATEGORY_LABELS: Record<EffortCategory, string> = {
  ...DOMAIN_LABELS,
  measurement: 'Check-in or check',
};

export interface EffortDescription {
  headline: string;
  detail: string;
}

export function describeEffort(effort: Effort, isCurrentPeriod: boolean): EffortDescription {
  const { recordedDayCount, completedActionCount, checkInCount, checkCount } = effort;
  if (recordedDayCount + completedActionCount === 0) {
    return isCurrentPeriod
      ? { headline: 'A fresh start', detail: 'Each day you log will light up here.' }
      : { headline: 'Nothing was logged', detail: 'Breaks happen. You can pick up any day.' };
  }
  const totals = [
    completedActionCount > 0 && formatCount(completedActionCount, 'finished action'),
    checkInCount > 0 && formatCount(checkInCount, 'check-in'),
    checkCount > 0 && formatCount(checkCount, 'ability check'),
  ].filter((total) => total !== false);
  return {
    headline:
      recordedDayCount > 0
        ? `${formatCount(recordedDayCount, 'day')} toward your goals`
        : 'A step toward your goals',
    detail: totals.length > 0 ? `${formatList(totals)}.` : 'Every day you log counts.',
  };
}

/** Returns the text equivalent of a chart of `days`. */
export function describeEffortDays(days: readonly EffortDay[]): string {
  const sentences = days
    .filter(({ categories }) => categories.length > 0)
    .map(({ date, categories }) => {
      const labels = categories.map((category) => EFFORT_CATEGORY_LABELS[category].toLowerCase());
      return `${formatDate(date, 'weekdayMonthDay')}: ${labels.join(', ')}.`;
    });
  return sentences.length > 0 ? `Days logged. ${sentences.join(' ')}` : 'No days logged.';
}

/** Formats the totals of one domain: "3 days, finished", "9 days, 2 finished actions". */
export function formatDomainEffort(effort: DomainEffort): string {
  const { actionKeys, loggedDates, completedActionCount } = effort;
  const completion =
    actionKeys.length === 1 && completedActionCount === 1
      ? 'finished'
      : formatCount(completedActionCount, 'finished action');
  const totals = [
    loggedDates.length > 0 && formatCount(loggedDates.length, 'day'),
    completedActionCount > 0 && completion,
  ];
  return capitalizeText(totals.filter(Boolean).join(', '));
}

/** Subtracts the values as they are displayed, so that the difference agrees with both numbers. */
export function getMetricDifference(
  { key: metric, value, previousValue }: MetricComparison,
  units: UnitSystem,
): number | null {
  if (previousValue === null) return null;
  const decimalCount = getMetricDecimalCount(metric);
  const getDisplayedValue = (storedValue: number): number =>
    roundToDecimals(convertMetricValue(metric, storedValue, units), decimalCount);
  return roundToDecimals(getDisplayedValue(value) - getDisplayedValue(previousValue), decimalCount);
}

/** Formats a signed difference without judging it: "Up 2", "Down 0.5", "Same". */
export function formatDifference(difference: number): string {
  if (difference === 0) return 'Same';
  return `${difference > 0 ? 'Up' : 'Down'} ${formatNumber(Math.abs(difference), 1)}`;
}

/** Introduces a group of values, and names the comparison when any of them has one. */
export function formatComparisonCaption(
  subject: string,
  comparisons: readonly { previousValue: number | null }[],
  kind: PeriodKind,
): string {
  const hasPreviousValue = comparisons.some(({ previousValue }) => previousValue !== null);
  return hasPreviousValue ? `${subject}, compared with the ${kind} before` : subject;
}
