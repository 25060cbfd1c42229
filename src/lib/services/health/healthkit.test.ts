import { importHealthSamples } from '@/lib/state/commands/health-import';
import { createConnectedUser, importMetric } from '@test/health-runtime';

import { nativeHealthSource } from './native-health-source.ios';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailableAsync: jest.fn(),
  queryCategorySamples: jest.fn(),
  queryQuantitySamples: jest.fn(),
  queryStatisticsCollectionForQuantity: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const healthKit = jest.requireMock('@kingstinct/react-native-healthkit');
const queryStatistics: jest.Mock = healthKit.queryStatisticsCollectionForQuantity;

const REQUEST_STATUS = { shouldRequest: 1, unnecessary: 2 };
const SLEEP_VALUES = { inBed: 0, asleep: 1, awake: 2, core: 3, deep: 4, rem: 5 };
const RANGE = { start: '2027-01-12', end: '2027-01-14' };
const RANGE_START = new Date('2027-01-12T00:00');

/** `start` and `end` are local times in January 2027, as DDTHH:mm. */
function buildSleepSample(stage: keyof typeof SLEEP_VALUES, start: string, end: string) {
  return {
    value: SLEEP_VALUES[stage],
    startDate: new Date(`2027-01-${start}`),
    endDate: new Date(`2027-01-${end}`),
  };
}

function mockSleepSamples(...samples: ReturnType<typeof buildSleepSample>[]) {
  const querySamples: jest.Mock = healthKit.queryCategorySamples;
  querySamples.mockImplementation(async (_, { filter: { date } }) =>
    samples.filter(
      ({ startDate, endDate }) => endDate >= date.startDate && startDate < date.endDate,
    ),
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  healthKit.isHealthDataAvailableAsync.mockResolvedValue(true);
  healthKit.requestAuthorization.mockResolvedValue(true);
  healthKit.getRequestStatusForAuthorization.mockResolvedValue(REQUEST_STATUS.unnecessary);
  queryStatistics.mockResolvedValue([]);
  mockSleepSamples();
});

describe('authorization', () => {
  it('requests five types to read and none to write', async () => {
    await nativeHealthSource.requestPermission();
    expect(healthKit.requestAuthorization).toHaveBeenCalledWith({
      toRead: [
        'HKQuantityTypeIdentifierStepCount',
        'HKQuantityTypeIdentifierWalkingSpeed',
        'HKQuantityTypeIdentifierRestingHeartRate',
        'HKQuantityTypeIdentifierFlightsClimbed',
        'HKCategoryTypeIdentifierSleepAnalysis',
      ],
    });
  });

  it('runs no query before the prompt was shown on this phone', async () => {
    const runtime = await createConnectedUser(nativeHealthSource);
    healthKit.getRequestStatusForAuthorization.mockResolvedValue(REQUEST_STATUS.shouldRequest);
    await importHealthSamples(runtime);
    expect(queryStatistics).not.toHaveBeenCalled();
  });

  it('reports a read denial as an import without values', async () => {
    const runtime = await createConnectedUser(nativeHealthSource);
    expect(await importHealthSamples(runtime)).toMatchObject({ valueCount: 0, failedMetrics: [] });
  });

  it('is unavailable on a device without health data', async () => {
    healthKit.isHealthDataAvailableAsync.mockResolvedValue(false);
    expect(await nativeHealthSource.getAvailability()).toBe('unavailable');
  });
});

describe('quantities', () => {
  it.each([
    ['steps', 'StepCount', 'cumulativeSum', 'count'],
    ['flights', 'FlightsClimbed', 'cumulativeSum', 'count'],
    ['walkSpeed', 'WalkingSpeed', 'discreteAverage', 'm/s'],
    ['restingHr', 'RestingHeartRate', 'discreteAverage', 'count/min'],
  ] as const)('queries %s by local day in a fixed unit', async (metric, type, statistic, unit) => {
    await nativeHealthSource.readDailyValues(metric, RANGE);
    expect(queryStatistics).toHaveBeenCalledWith(
      `HKQuantityTypeIdentifier${type}`,
      [statistic],
      RANGE_START,
      { day: 1 },
      { unit, filter: { date: { startDate: RANGE_START, endDate: new Date('2027-01-14T00:00') } } },
    );
  });

  it('stores the daily statistic of 4,200 for 4,000 phone steps and 4,200 watch steps', async () => {
    healthKit.queryQuantitySamples.mockResolvedValue([{ quantity: 4000 }, { quantity: 4200 }]);
    queryStatistics.mockResolvedValue([
      { startDate: RANGE_START, sumQuantity: { quantity: 4200 } },
    ]);
    expect(await importMetric(nativeHealthSource, 'steps')).toEqual([
      { dayDate: '2027-01-12', value: 4200 },
    ]);
  });

  it('omits a bucket without a quantity', async () => {
    queryStatistics.mockResolvedValue([
      { startDate: RANGE_START },
      { startDate: new Date('2027-01-13T00:00'), averageQuantity: { quantity: 1.1 } },
    ]);
    expect(await nativeHealthSource.readDailyValues('walkSpeed', RANGE)).toEqual([
      { dayDate: '2027-01-13', value: 1.1 },
    ]);
  });
});

describe('sleep', () => {
  it('stores 450 minutes on the wake date for two overlapping sources', async () => {
    mockSleepSamples(
      buildSleepSample('asleep', '11T23:00', '12T06:00'),
      buildSleepSample('asleep', '11T23:30', '12T06:30'),
    );
    expect(await importMetric(nativeHealthSource, 'sleepMin')).toEqual([
      { dayDate: '2027-01-12', value: 450 },
    ]);
  });

  it('stores 420 minutes for nested stages within a longer time in bed', async () => {
    mockSleepSamples(
      buildSleepSample('inBed', '11T22:30', '12T07:00'),
      buildSleepSample('core', '11T23:00', '12T06:00'),
      buildSleepSample('deep', '12T01:00', '12T02:00'),
      buildSleepSample('rem', '12T04:00', '12T05:00'),
    );
    expect(await importMetric(nativeHealthSource, 'sleepMin')).toEqual([
      { dayDate: '2027-01-12', value: 420 },
    ]);
  });

  it.each(['inBed', 'awake'] as const)('stores nothing for a night of only %s', async (stage) => {
    mockSleepSamples(buildSleepSample(stage, '11T22:30', '12T07:00'));
    expect(await importMetric(nativeHealthSource, 'sleepMin')).toEqual([]);
  });

  it('includes the part of the first night that precedes the range', async () => {
    mockSleepSamples(
      buildSleepSample('core', '11T22:00', '11T23:30'),
      buildSleepSample('deep', '11T23:30', '12T06:00'),
    );
    expect(await nativeHealthSource.readDailyValues('sleepMin', RANGE)).toEqual([
      { dayDate: '2027-01-12', value: 480 },
    ]);
  });

  it('excludes the start of a night that ends after the range', async () => {
    mockSleepSamples(
      buildSleepSample('core', '13T22:00', '13T23:50'),
      buildSleepSample('deep', '14T00:10', '14T06:00'),
    );
    expect(await nativeHealthSource.readDailyValues('sleepMin', RANGE)).toEqual([]);
  });
});
