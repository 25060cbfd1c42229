import { sum } from 'simple-statistics';

import { type Timestamp, toLocalDate } from '@/lib/domain/calendar';

import { aggregateByDate, type DailyValue } from './daily-values';

export interface TimeInterval {
  start: Date;
  end: Date;
}

interface SleepPeriod {
  endTime: Timestamp;
  asleepMs: number;
}

const MS_PER_MINUTE = 60_000;
const MIN_PERIOD_GAP_MS = 120 * MS_PER_MINUTE;

function hasDuration({ start, end }: TimeInterval): boolean {
  return start < end;
}

function groupSleepPeriods(intervals: readonly TimeInterval[]): SleepPeriod[] {
  const sortedIntervals = intervals
    .filter(hasDuration)
    .map(({ start, end }) => ({ startTime: start.getTime(), endTime: end.getTime() }))
    .sort((a, b) => a.startTime - b.startTime);

  const periods: SleepPeriod[] = [];
  for (const { startTime, endTime } of sortedIntervals) {
    const period = periods.at(-1);
    if (!period || startTime - period.endTime >= MIN_PERIOD_GAP_MS) {
      periods.push({ endTime, asleepMs: endTime - startTime });
    } else if (endTime > period.endTime) {
      period.asleepMs += endTime - Math.max(startTime, period.endTime);
      period.endTime = endTime;
    }
  }
  return periods;
}

/**
 * Returns the minutes asleep on each date, oldest first. Overlaps count once. Intervals less than
 * 2 hours apart form one period, which counts on the local date of its end. Naps count.
 */
export function sumSleepMinutes(intervals: readonly TimeInterval[]): DailyValue[] {
  const periodMinutes = groupSleepPeriods(intervals).map(({ endTime, asleepMs }) => ({
    dayDate: toLocalDate(endTime),
    value: asleepMs / MS_PER_MINUTE,
  }));
  return aggregateByDate(periodMinutes, (minutes) => Math.round(sum(minutes)));
}

/** Returns the parts of `interval` that none of `exclusions` covers. */
export function subtractIntervals(
  interval: TimeInterval,
  exclusions: readonly TimeInterval[],
): TimeInterval[] {
  let parts = [interval];
  for (const exclusion of exclusions) {
    parts = parts
      .flatMap(({ start, end }) => [
        { start, end: exclusion.start < end ? exclusion.start : end },
        { start: exclusion.end > start ? exclusion.end : start, end },
      ])
      .filter(hasDuration);
  }
  return parts;
}
