import { addLocalDays, type BoundedDateRange } from '@/lib/domain/calendar';
import type { DailyValue } from '@/lib/domain/health/daily-values';

export type RangeReader = (range: BoundedDateRange) => Promise<DailyValue[]>;

/** True for the errors that depend on the requested dates, which a later import would get again. */
function isDateRangeError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const isPermissionError = 'code' in error && error.code === 'PERMISSION_ERROR';
  return isPermissionError || error.message.includes('startTime must be before endTime');
}

/** Splits `range` into parts of at most `dayCount` days, newest first. */
function splitRange(range: BoundedDateRange, dayCount: number): BoundedDateRange[] {
  const parts: BoundedDateRange[] = [];
  for (let end = range.end; end > range.start; end = addLocalDays(end, -dayCount)) {
    const start = addLocalDays(end, -dayCount);
    parts.push({ start: start > range.start ? start : range.start, end });
  }
  return parts;
}

/** Returns null when Health Connect refuses the dates of `range`. */
async function tryReadRange(
  range: BoundedDateRange,
  readRange: RangeReader,
): Promise<DailyValue[] | null> {
  try {
    return await readRange(range);
  } catch (error) {
    if (isDateRangeError(error)) return null;
    throw error;
  }
}

/** Returns null when Health Connect refuses every day of `range`. */
async function tryReadEachDay(
  range: BoundedDateRange,
  readRange: RangeReader,
): Promise<DailyValue[] | null> {
  const results = await Promise.all(
    splitRange(range, 1).map((day) => tryReadRange(day, readRange)),
  );
  const readableDays = results.filter((values) => values !== null);
  return readableDays.length > 0 ? readableDays.flat() : null;
}

/**
 * Health Connect rejects a whole range that has one unreadable day or exceeds its history limit.
 * This retries such a range by week and then by day, newest first. A week without a readable day
 * is taken as the history limit, and ends the retry before it exhausts the rate limit.
 */
export async function readWithRangeRetry(
  range: BoundedDateRange,
  readRange: RangeReader,
): Promise<DailyValue[]> {
  const allValues = await tryReadRange(range, readRange);
  if (allValues) return allValues;

  const values: DailyValue[] = [];
  for (const week of splitRange(range, 7)) {
    const weekValues =
      (await tryReadRange(week, readRange)) ?? (await tryReadEachDay(week, readRange));
    if (!weekValues) break;
    values.push(...weekValues);
  }
  return values;
}
