import { mean, median } from 'simple-statistics';

import {
  CHECK_IN_METRICS,
  CHECK_TYPES,
  type CheckInMetric,
  type Domain,
  DOMAINS,
  HEALTH_METRICS,
  type HealthMetric,
} from '@/lib/content/taxonomy';
import { isDateInRange, type LocalDate, toLocalDate } from '@/lib/domain/calendar';
import { getCheckInDate } from '@/lib/domain/check-in';
import type {
  CheckIn,
  CheckResult,
  DailyHealthValue,
  DomainScore,
  SafetyPause,
} from '@/lib/domain/entities';
import { isUsableHealthValue } from '@/lib/domain/scoring/input-scores';
import type { UserRecords } from '@/lib/domain/user-records';

import { type Effort, type EffortRecords, summarizeEffort } from './effort';
import { getPreviousPeriod, type ReportPeriod } from './report-period';

/** A health metric with fewer usable days in a period has no value for that period. */
const MIN_HEALTH_DAY_COUNT = 3;

/** The rows of one period and of the period before it, oldest first. */
export interface PeriodRecords
  extends EffortRecords, Pick<UserRecords, 'healthValues' | 'safetyPauses'> {
  domainScores: DomainScore[];
}

export interface CheckComparison {
  current: CheckResult;
  /** The latest scored result before `current`. */
  previous: CheckResult | null;
}

/** The value of `key` in one period and in the period before it, in stored units. */
interface PeriodComparison<Key> {
  key: Key;
  value: number;
  previousValue: number | null;
}

export type MetricComparison = PeriodComparison<CheckInMetric | HealthMetric>;
export type ScoreComparison = PeriodComparison<Domain>;

export interface PeriodReport {
  period: ReportPeriod;
  effort: Effort;
  safetyEvents: SafetyPause[];
  checks: CheckComparison[];
  /** The mean of each check-in answer. */
  checkInMetrics: MetricComparison[];
  /** The daily median of each health metric. */
  healthMetrics: MetricComparison[];
  dailySteps: DailyHealthValue[];
  /** The last ability scores. Empty for a week. */
  scores: ScoreComparison[];
}

/** Pairs the last result of each type in the ascending `results` with the one before it. */
export function listCheckComparisons(results: readonly CheckResult[]): CheckComparison[] {
  return CHECK_TYPES.flatMap((type) => {
    const [current, ...earlier] = results.filter((result) => result.type === type).reverse();
    return current ? [{ current, previous: earlier.find(({ unable }) => !unable) ?? null }] : [];
  });
}

/** Compares `period` with the period before it, for each of `keys` that has a value in `period`. */
function comparePeriods<Key>(
  keys: readonly Key[],
  period: ReportPeriod,
  getValue: (key: Key, range: ReportPeriod) => number | null,
): PeriodComparison<Key>[] {
  const previousPeriod = getPreviousPeriod(period);
  return keys.flatMap((key) => {
    const value = getValue(key, period);
    return value === null ? [] : [{ key, value, previousValue: getValue(key, previousPeriod) }];
  });
}

function compareCheckIns(checkIns: readonly CheckIn[], period: ReportPeriod): MetricComparison[] {
  return comparePeriods(CHECK_IN_METRICS, period, (metric, range) => {
    const values = checkIns
      .filter((checkIn) => isDateInRange(getCheckInDate(checkIn), range))
      .map((checkIn) => checkIn[metric]);
    return values.length > 0 ? mean(values) : null;
  });
}

function compareHealthValues(
  healthValues: readonly DailyHealthValue[],
  period: ReportPeriod,
): MetricComparison[] {
  return comparePeriods(HEALTH_METRICS, period, (metric, range) => {
    const values = healthValues
      .filter((sample) => sample.metric === metric && isDateInRange(sample.dayDate, range))
      .map(({ value }) => value);
    return values.length >= MIN_HEALTH_DAY_COUNT ? median(values) : null;
  });
}

function compareScores(scores: readonly DomainScore[], period: ReportPeriod): ScoreComparison[] {
  return comparePeriods(DOMAINS, period, (domain, range) => {
    const lastRow = scores
      .filter((row) => row.kind === 'ability' && row.domain === domain)
      .findLast(({ computedAt }) => isDateInRange(toLocalDate(computedAt), range));
    return lastRow?.score ?? null;
  });
}

/** Health values need `canSeeHealthTrends`, and exclude `today` because it is incomplete. */
export function buildPeriodReport(
  records: PeriodRecords,
  period: ReportPeriod,
  { today, canSeeHealthTrends }: { today: LocalDate; canSeeHealthTrends: boolean },
): PeriodReport {
  const healthValues = canSeeHealthTrends
    ? records.healthValues.filter((sample) => sample.dayDate < today && isUsableHealthValue(sample))
    : [];
  const resultsUntilEnd = records.checkResults.filter(
    ({ takenAt }) => toLocalDate(takenAt) < period.end,
  );

  return {
    period,
    effort: summarizeEffort(records, period),
    safetyEvents: records.safetyPauses.filter((event) => isDateInRange(event.reportedDate, period)),
    checks: listCheckComparisons(resultsUntilEnd).filter(({ current }) =>
      isDateInRange(toLocalDate(current.takenAt), period),
    ),
    checkInMetrics: compareCheckIns(records.checkIns, period),
    healthMetrics: compareHealthValues(healthValues, period),
    dailySteps: healthValues.filter(
      ({ metric, dayDate }) => metric === 'steps' && isDateInRange(dayDate, period),
    ),
    scores: period.kind === 'month' ? compareScores(records.domainScores, period) : [],
  };
}

export function hasChangeData(report: PeriodReport): boolean {
  const { safetyEvents, checks, checkInMetrics, healthMetrics, scores } = report;
  return [safetyEvents, checks, checkInMetrics, healthMetrics, scores].some(
    (items) => items.length > 0,
  );
}
