import type { HealthMetric } from '@/lib/content/taxonomy';
import { addLocalDays, type BoundedDateRange, type LocalDate } from '@/lib/domain/calendar';

/** The first and the last date on which `metric` has a stored value. */
export interface StoredDateBounds {
  metric: HealthMetric;
  firstDate: LocalDate;
  lastDate: LocalDate;
}

export interface HealthQuery {
  metric: HealthMetric;
  range: BoundedDateRange;
}

const INITIAL_IMPORT_DAYS = 90;
const MAX_IMPORT_DAYS = 730;
/** Health Connect needs a separate permission for older days, so they get their own query. */
const RECENT_DAYS = 30;
/** A watch can deliver records days after their timestamps. */
const OVERLAP_DAYS = 7;
/** Today's total is incomplete, so these are read through yesterday. */
const CUMULATIVE_METRICS: readonly HealthMetric[] = ['steps', 'flights'];

/** Returns the dates whose stored values `planHealthImport` takes into account. */
export function getImportWindow(today: LocalDate): BoundedDateRange {
  return { start: addLocalDays(today, -MAX_IMPORT_DAYS), end: addLocalDays(today, 1) };
}

/**
 * Returns up to two queries for each of `metrics`: the days since its last stored date, and the
 * days before its first. Both derive from stored values, so the next plan repeats a failed query.
 */
export function planHealthImport(
  metrics: readonly HealthMetric[],
  storedBounds: readonly StoredDateBounds[],
  today: LocalDate,
): HealthQuery[] {
  const historyStart = storedBounds.reduce(
    (earliest, { firstDate }) => (firstDate < earliest ? firstDate : earliest),
    addLocalDays(today, -INITIAL_IMPORT_DAYS),
  );

  return metrics.flatMap((metric) => {
    const bounds = storedBounds.find((candidate) => candidate.metric === metric);
    const start = bounds
      ? addLocalDays(bounds.lastDate, -OVERLAP_DAYS)
      : addLocalDays(today, -RECENT_DAYS);
    const end = CUMULATIVE_METRICS.includes(metric) ? today : addLocalDays(today, 1);
    const historyEnd = bounds && bounds.firstDate < start ? bounds.firstDate : start;
    return [
      { metric, range: { start, end } },
      { metric, range: { start: historyStart, end: historyEnd } },
    ].filter(({ range }) => range.start < range.end);
  });
}
