import { addLocalDays, type BoundedDateRange } from '@/lib/domain/calendar';
import { type DailyValue, filterByDateRange } from '@/lib/domain/health/daily-values';
import { sumSleepMinutes, type TimeInterval } from '@/lib/domain/health/sleep';

/** Reads one more day on each side of `range`, so that a night on its boundary is complete. */
export async function readDailySleep(
  range: BoundedDateRange,
  readAsleepIntervals: (range: BoundedDateRange) => Promise<TimeInterval[]>,
): Promise<DailyValue[]> {
  const intervals = await readAsleepIntervals({
    start: addLocalDays(range.start, -1),
    end: addLocalDays(range.end, 1),
  });
  return filterByDateRange(sumSleepMinutes(intervals), range);
}
