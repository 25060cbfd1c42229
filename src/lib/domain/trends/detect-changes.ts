import { mean, sum, sumNthPowerDeviations } from 'simple-statistics';

import { HEALTH_METRICS, type HealthMetric } from '@/lib/content/taxonomy';
import {
  addLocalDays,
  getWeekdayIndex,
  type LocalDate,
  parseLocalDate,
  WEEKDAY_INDEXES,
} from '@/lib/domain/calendar';
import type { DailyHealthValue } from '@/lib/domain/entities';
import { roundToDecimals } from '@/lib/domain/format';
import { isUsableHealthValue } from '@/lib/domain/scoring/input-scores';

/** The daily means of the last 14 complete days and of the 56 before them, in stored units. */
export interface HealthComparison {
  metric: HealthMetric;
  recentValue: number;
  baselineValue: number;
}

export interface HealthChange extends HealthComparison {
  direction: 'up' | 'down';
  /** False for a decline, and for a change with no clear benefit, such as sleep above 9 hours. */
  isImprovement: boolean;
}

type ComparisonWindows = Record<'recent' | 'baseline', DailyHealthValue[]>;

const RECENT_DAY_COUNT = 14;
const BASELINE_DAY_COUNT = 56;
const MIN_WINDOW_COVERAGE = 0.7;
const MAX_RECOMMENDED_SLEEP_MINUTES = 9 * 60;

/** The smallest difference to report, in stored units, given the baseline mean. */
const MIN_DIFFERENCES: Record<HealthMetric, (baselineValue: number) => number> = {
  steps: (baselineValue) => 0.2 * baselineValue,
  walkSpeed: () => 0.1,
  sleepMin: () => 45,
  restingHr: () => 5,
  flights: (baselineValue) => 0.2 * baselineValue,
};

/** Ten tests share a 5% false positive rate. A drop in steps gets most of it. */
const MIN_T_STATISTIC = { stepDecline: 2.1, other: 3.5 };

/** From most to least important. */
const METRIC_PRIORITY: HealthMetric[] = ['walkSpeed', 'steps', 'restingHr', 'sleepMin', 'flights'];

/** Returns null when either window has usable values on less than 70% of its days. */
function selectWindows(
  metric: HealthMetric,
  healthValues: readonly DailyHealthValue[],
  today: LocalDate,
): ComparisonWindows | null {
  const recentStart = addLocalDays(today, -RECENT_DAY_COUNT);
  const baselineStart = addLocalDays(recentStart, -BASELINE_DAY_COUNT);
  const samples = healthValues.filter(
    (sample) => sample.metric === metric && isUsableHealthValue(sample),
  );
  const recent = samples.filter(({ dayDate }) => dayDate >= recentStart && dayDate < today);
  const baseline = samples.filter(
    ({ dayDate }) => dayDate >= baselineStart && dayDate < recentStart,
  );
  const hasCoverage =
    recent.length >= RECENT_DAY_COUNT * MIN_WINDOW_COVERAGE &&
    baseline.length >= BASELINE_DAY_COUNT * MIN_WINDOW_COVERAGE;
  return hasCoverage ? { recent, baseline } : null;
}

function compareWindows(metric: HealthMetric, windows: ComparisonWindows): HealthComparison {
  return {
    metric,
    recentValue: mean(windows.recent.map(({ value }) => value)),
    baselineValue: mean(windows.baseline.map(({ value }) => value)),
  };
}

/**
 * Returns the absolute two-sample t statistic of the windows. Square roots limit the influence of
 * one very high day, and the variance is pooled within weekdays, so a weekly routine is not noise.
 */
function getTStatistic({ recent, baseline }: ComparisonWindows): number {
  const getRootMean = (samples: DailyHealthValue[]): number =>
    mean(samples.map(({ value }) => Math.sqrt(value)));
  const residuals = [recent, baseline].flatMap((samples) => {
    const rootMean = getRootMean(samples);
    return samples.map(({ dayDate, value }) => ({
      weekday: getWeekdayIndex(parseLocalDate(dayDate)),
      value: Math.sqrt(value) - rootMean,
    }));
  });
  const weekdayGroups = WEEKDAY_INDEXES.map((weekday) =>
    residuals.filter((residual) => residual.weekday === weekday).map(({ value }) => value),
  ).filter((group) => group.length > 0);

  const degreesOfFreedom = residuals.length - weekdayGroups.length - 1;
  const variance =
    sum(weekdayGroups.map((group) => sumNthPowerDeviations(group, 2))) / degreesOfFreedom;
  const standardError = Math.sqrt(variance * (1 / recent.length + 1 / baseline.length));
  return Math.abs(getRootMean(recent) - getRootMean(baseline)) / standardError;
}

function isImprovement({ metric, recentValue, baselineValue }: HealthComparison): boolean {
  if (metric === 'restingHr') return recentValue < baselineValue;
  if (metric === 'sleepMin' && recentValue > MAX_RECOMMENDED_SLEEP_MINUTES) return false;
  return recentValue > baselineValue;
}

function detectChange(metric: HealthMetric, windows: ComparisonWindows): HealthChange | null {
  const comparison = compareWindows(metric, windows);
  // Rounding removes the floating-point error of a difference that equals its threshold.
  const difference = roundToDecimals(comparison.recentValue - comparison.baselineValue, 6);
  const minDifference = roundToDecimals(MIN_DIFFERENCES[metric](comparison.baselineValue), 6);
  if (Math.abs(difference) < minDifference) return null;

  const direction = difference > 0 ? 'up' : 'down';
  const testKey = metric === 'steps' && direction === 'down' ? 'stepDecline' : 'other';
  if (getTStatistic(windows) < MIN_T_STATISTIC[testKey]) return null;
  return { ...comparison, direction, isImprovement: isImprovement(comparison) };
}

/** Returns null when `healthValues` has too few days of `metric` to compare. */
export function compareHealthMetric(
  metric: HealthMetric,
  healthValues: readonly DailyHealthValue[],
  today: LocalDate,
): HealthComparison | null {
  const windows = selectWindows(metric, healthValues, today);
  return windows && compareWindows(metric, windows);
}

/**
 * Lists the differences that exceed both their threshold and the user's daily noise: declines
 * before improvements, then by `METRIC_PRIORITY`. docs/pro-features.md has the error rates.
 */
export function detectHealthChanges(
  healthValues: readonly DailyHealthValue[],
  today: LocalDate,
): HealthChange[] {
  return HEALTH_METRICS.flatMap((metric) => {
    const windows = selectWindows(metric, healthValues, today);
    return (windows && detectChange(metric, windows)) ?? [];
  }).sort(
    (a, b) =>
      Number(a.isImprovement) - Number(b.isImprovement) ||
      METRIC_PRIORITY.indexOf(a.metric) - METRIC_PRIORITY.indexOf(b.metric),
  );
}
