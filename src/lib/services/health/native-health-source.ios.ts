import {
  getRequestStatusForAuthorization,
  isHealthDataAvailableAsync,
  queryCategorySamples,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import {
  AuthorizationRequestStatus,
  CategoryValueSleepAnalysis,
} from '@kingstinct/react-native-healthkit/types';
import { openURL } from 'expo-linking';

import { HEALTH_METRICS } from '@/lib/content/taxonomy';
import { type BoundedDateRange, parseLocalDate, toLocalDate } from '@/lib/domain/calendar';
import { type DailyValue, filterByDateRange } from '@/lib/domain/health/daily-values';
import type { TimeInterval } from '@/lib/domain/health/sleep';

import type { HealthSource } from './health-source';
import { readDailySleep } from './read-daily-sleep';

/** Without `unit`, HealthKit replies in the user's preferred unit. */
const QUANTITY_TYPES = {
  steps: {
    identifier: 'HKQuantityTypeIdentifierStepCount',
    statistic: 'cumulativeSum',
    unit: 'count',
  },
  walkSpeed: {
    identifier: 'HKQuantityTypeIdentifierWalkingSpeed',
    statistic: 'discreteAverage',
    unit: 'm/s',
  },
  restingHr: {
    identifier: 'HKQuantityTypeIdentifierRestingHeartRate',
    statistic: 'discreteAverage',
    unit: 'count/min',
  },
  flights: {
    identifier: 'HKQuantityTypeIdentifierFlightsClimbed',
    statistic: 'cumulativeSum',
    unit: 'count',
  },
} as const;

const SLEEP_IDENTIFIER = 'HKCategoryTypeIdentifierSleepAnalysis';

const READ_AUTHORIZATION = {
  toRead: [...Object.values(QUANTITY_TYPES).map(({ identifier }) => identifier), SLEEP_IDENTIFIER],
} as const;

const ASLEEP_VALUES = [
  CategoryValueSleepAnalysis.asleepUnspecified,
  CategoryValueSleepAnalysis.asleepCore,
  CategoryValueSleepAnalysis.asleepDeep,
  CategoryValueSleepAnalysis.asleepREM,
];

function createDateFilter(range: BoundedDateRange): { date: { startDate: Date; endDate: Date } } {
  return { date: { startDate: parseLocalDate(range.start), endDate: parseLocalDate(range.end) } };
}

/** Statistics count a step once when both a phone and a watch recorded it. Raw samples do not. */
async function readDailyStatistics(
  metric: keyof typeof QUANTITY_TYPES,
  range: BoundedDateRange,
): Promise<DailyValue[]> {
  const { identifier, statistic, unit } = QUANTITY_TYPES[metric];
  const buckets = await queryStatisticsCollectionForQuantity(
    identifier,
    [statistic],
    parseLocalDate(range.start),
    { day: 1 },
    { unit, filter: createDateFilter(range) },
  );
  const values = buckets.flatMap(({ startDate, sumQuantity, averageQuantity }) => {
    const result = sumQuantity ?? averageQuantity;
    return startDate && result ? [{ dayDate: toLocalDate(startDate), value: result.quantity }] : [];
  });
  // A sample that spans midnight adds an incomplete bucket outside `range`.
  return filterByDateRange(values, range);
}

async function readAsleepIntervals(range: BoundedDateRange): Promise<TimeInterval[]> {
  // A limit of 0 returns every sample.
  const samples = await queryCategorySamples(SLEEP_IDENTIFIER, {
    limit: 0,
    ascending: true,
    filter: createDateFilter(range),
  });
  return samples
    .filter(({ value }) => ASLEEP_VALUES.includes(value))
    .map(({ startDate, endDate }) => ({ start: startDate, end: endDate }));
}

export const nativeHealthSource: HealthSource = {
  storeName: 'Apple Health',
  permissionInstructions: 'In the Health app, tap your picture, then Apps, then Spryway.',
  getAvailability: async () => ((await isHealthDataAvailableAsync()) ? 'available' : 'unavailable'),
  requestPermission: async () =>
    (await requestAuthorization(READ_AUTHORIZATION)) ? 'granted' : 'denied',
  // Querying a type before its prompt was shown crashes the app. A denied type reads as empty.
  getReadableMetrics: async () => {
    const status = await getRequestStatusForAuthorization(READ_AUTHORIZATION);
    return status === AuthorizationRequestStatus.unnecessary ? HEALTH_METRICS : [];
  },
  readDailyValues: (metric, range) =>
    metric === 'sleepMin'
      ? readDailySleep(range, readAsleepIntervals)
      : readDailyStatistics(metric, range),
  openSettings: async () => {
    await openURL('x-apple-health://');
  },
};
