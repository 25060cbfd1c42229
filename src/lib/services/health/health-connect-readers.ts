import {
  aggregateGroupByPeriod,
  type AggregateResult,
  type AggregateResultRecordType,
  readRecords,
  type ReadRecordsOptions,
  type RecordResult,
  type RecordType,
  SleepStageType,
} from 'react-native-health-connect';

import type { HealthMetric } from '@/lib/content/taxonomy';
import { type BoundedDateRange, parseLocalDate } from '@/lib/domain/calendar';
import {
  type DailyValue,
  estimateWalkingSpeeds,
  filterByDateRange,
} from '@/lib/domain/health/daily-values';
import { subtractIntervals, type TimeInterval } from '@/lib/domain/health/sleep';

import { readDailySleep } from './read-daily-sleep';
import type { RangeReader } from './read-with-range-retry';

/** `SleepStageType` has no constant for this stage. */
const AWAKE_IN_BED_STAGE = 7;
const AWAKE_STAGES: readonly number[] = [
  SleepStageType.AWAKE,
  SleepStageType.OUT_OF_BED,
  AWAKE_IN_BED_STAGE,
];

function createTimeRangeFilter(range: BoundedDateRange): ReadRecordsOptions['timeRangeFilter'] {
  return {
    operator: 'between',
    startTime: parseLocalDate(range.start).toISOString(),
    endTime: parseLocalDate(range.end).toISOString(),
  };
}

function parseInterval(record: { startTime: string; endTime: string }): TimeInterval {
  return { start: new Date(record.startTime), end: new Date(record.endTime) };
}

/** Aggregates count a step once when both a phone and a watch recorded it. Raw records do not. */
async function readDailyAggregates<Type extends AggregateResultRecordType>(
  recordType: Type,
  range: BoundedDateRange,
  getValue: (result: AggregateResult<Type>) => number,
): Promise<DailyValue[]> {
  const buckets = await aggregateGroupByPeriod({
    recordType,
    timeRangeFilter: createTimeRangeFilter(range),
    timeRangeSlicer: { period: 'DAYS', length: 1 },
  });
  // `startTime` is a local date and time without an offset.
  return buckets.map(({ startTime, result }) => ({
    dayDate: startTime.slice(0, 10),
    value: getValue(result),
  }));
}

async function readAllRecords<Type extends RecordType>(
  recordType: Type,
  range: BoundedDateRange,
): Promise<RecordResult<Type>[]> {
  const timeRangeFilter = createTimeRangeFilter(range);
  let page = await readRecords(recordType, { timeRangeFilter });
  const records = [...page.records];
  // The last page's token is either absent or an empty string.
  while (page.pageToken) {
    page = await readRecords(recordType, { timeRangeFilter, pageToken: page.pageToken });
    records.push(...page.records);
  }
  return records;
}

async function readAsleepIntervals(range: BoundedDateRange): Promise<TimeInterval[]> {
  const records = await readAllRecords('SleepSession', range);
  return records.flatMap((record) => {
    const awakeStages = (record.stages ?? []).filter(({ stage }) => AWAKE_STAGES.includes(stage));
    return subtractIntervals(parseInterval(record), awakeStages.map(parseInterval));
  });
}

async function readWalkingSpeeds(range: BoundedDateRange): Promise<DailyValue[]> {
  const samples = (await readAllRecords('Speed', range))
    .flatMap((record) => record.samples)
    .map(({ time, speed }) => ({ time: new Date(time), metersPerSecond: speed.inMetersPerSecond }));
  // A record that spans midnight has samples outside `range`.
  return filterByDateRange(estimateWalkingSpeeds(samples), range);
}

export const HEALTH_CONNECT_READERS: Record<HealthMetric, RangeReader> = {
  steps: (range) => readDailyAggregates('Steps', range, (result) => result.COUNT_TOTAL),
  walkSpeed: readWalkingSpeeds,
  sleepMin: (range) => readDailySleep(range, readAsleepIntervals),
  restingHr: (range) => readDailyAggregates('RestingHeartRate', range, (result) => result.BPM_AVG),
  flights: (range) =>
    readDailyAggregates('FloorsClimbed', range, (result) => result.FLOORS_CLIMBED_TOTAL),
};
