import { openURL } from 'expo-linking';

import { addLocalDays, toLocalDate } from '@/lib/domain/calendar';
import { importHealthSamples } from '@/lib/state/commands/health-import';
import { createConnectedUser, importMetric } from '@test/health-runtime';
import { getUser } from '@test/test-runtime';

import { nativeHealthSource } from './native-health-source.android';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: { SDK_UNAVAILABLE: 1, SDK_AVAILABLE: 3 },
  SleepStageType: { AWAKE: 1, OUT_OF_BED: 3 },
  aggregateGroupByPeriod: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  openHealthConnectSettings: jest.fn(),
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

const healthConnect = jest.requireMock('react-native-health-connect');
const aggregateGroupByPeriod: jest.Mock = healthConnect.aggregateGroupByPeriod;

const RECORD_TYPES = ['Steps', 'Speed', 'SleepSession', 'RestingHeartRate', 'FloorsClimbed'];
const RANGE = { start: '2027-01-12', end: '2027-01-13' };
const FIRST_RECENT_DATE = '2026-12-15';

function createNativeError(code: string, message = code) {
  return Object.assign(new Error(message), { code });
}

function buildReadPermissions(recordTypes: string[]) {
  return recordTypes.map((recordType) => ({ accessType: 'read', recordType }));
}

/** `start` and `end` are local times in January 2027, as DDTHH:mm. */
function buildInterval(start: string, end: string) {
  return {
    startTime: new Date(`2027-01-${start}`).toISOString(),
    endTime: new Date(`2027-01-${end}`).toISOString(),
  };
}

function mockGrantedTypes(recordTypes: string[]) {
  healthConnect.requestPermission.mockResolvedValue(buildReadPermissions(recordTypes));
  healthConnect.getGrantedPermissions.mockResolvedValue(buildReadPermissions(recordTypes));
}

/** Replies with one bucket a day. An error for any day rejects the whole request. */
function mockDailySteps(getSteps: (dayDate: string) => number | Error) {
  aggregateGroupByPeriod.mockImplementation(async ({ timeRangeFilter: { startTime, endTime } }) => {
    const buckets = [];
    const end = toLocalDate(new Date(endTime));
    for (let day = toLocalDate(new Date(startTime)); day < end; day = addLocalDays(day, 1)) {
      const steps = getSteps(day);
      if (steps instanceof Error) throw steps;
      buckets.push({ startTime: `${day}T00:00`, result: { COUNT_TOTAL: steps, dataOrigins: [] } });
    }
    return buckets;
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  healthConnect.getSdkStatus.mockResolvedValue(3);
  healthConnect.readRecords.mockResolvedValue({ records: [] });
  mockGrantedTypes(['Steps']);
  mockDailySteps(() => 6000);
});

describe('provider', () => {
  it.each([
    [1, 'unavailable'],
    [2, 'updateRequired'],
    [3, 'available'],
  ])('maps SDK status %d to %s', async (status, expected) => {
    healthConnect.getSdkStatus.mockResolvedValue(status);
    expect(await nativeHealthSource.getAvailability()).toBe(expected);
  });

  it('opens the Health Connect settings when it is available', async () => {
    await nativeHealthSource.openSettings();
    expect(healthConnect.openHealthConnectSettings).toHaveBeenCalledTimes(1);
  });

  it('opens the Play listing when an update is required', async () => {
    healthConnect.getSdkStatus.mockResolvedValue(2);
    await nativeHealthSource.openSettings();
    expect(openURL).toHaveBeenCalledWith('market://details?id=com.google.android.apps.healthdata');
  });

  it.each(['requestPermission', 'getReadableMetrics'] as const)(
    'is initialized by %s',
    async (method) => {
      await nativeHealthSource[method]();
      expect(healthConnect.initialize).toHaveBeenCalledTimes(1);
    },
  );
});

describe('permissions', () => {
  it('requests read access to five types and their history', async () => {
    await nativeHealthSource.requestPermission();
    expect(healthConnect.requestPermission).toHaveBeenCalledWith(
      buildReadPermissions([...RECORD_TYPES, 'ReadHealthDataHistory']),
    );
  });

  it('reports an empty grant as denied', async () => {
    mockGrantedTypes([]);
    expect(await nativeHealthSource.requestPermission()).toBe('denied');
  });

  it('imports steps when only Steps is granted', async () => {
    const runtime = await createConnectedUser(nativeHealthSource);
    expect(await importHealthSamples(runtime)).toEqual({
      readableMetrics: ['steps'],
      failedMetrics: [],
      valueCount: 90,
    });
  });

  it('does not repeat the prompt when only Steps is granted', async () => {
    const runtime = await createConnectedUser(nativeHealthSource);
    await importHealthSamples(runtime);
    await importHealthSamples(runtime);
    expect(healthConnect.requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('aggregates', () => {
  it('stores the aggregate of 4,200 for 4,000 phone steps and 4,200 watch steps', async () => {
    healthConnect.readRecords.mockResolvedValue({ records: [{ count: 4000 }, { count: 4200 }] });
    mockDailySteps((dayDate) => (dayDate === '2027-01-12' ? 4200 : 0));
    expect(await importMetric(nativeHealthSource, 'steps')).toEqual([
      { dayDate: '2027-01-12', value: 4200 },
    ]);
  });

  it.each([
    ['restingHr', 'BPM_AVG', 62],
    ['flights', 'FLOORS_CLIMBED_TOTAL', 2.5],
  ] as const)('reads %s from %s', async (metric, field, value) => {
    aggregateGroupByPeriod.mockResolvedValue([
      { startTime: '2027-01-12T00:00', result: { [field]: value } },
    ]);
    expect(await nativeHealthSource.readDailyValues(metric, RANGE)).toEqual([
      { dayDate: '2027-01-12', value },
    ]);
  });

  it('loses only the day that makes a range fail', async () => {
    const error = createNativeError(
      'ARGUMENT_VALIDATION_ERROR',
      'startTime must be before endTime',
    );
    mockDailySteps((dayDate) => (dayDate === '2027-01-03' ? error : 6000));
    expect(await importMetric(nativeHealthSource, 'steps')).toHaveLength(89);
  });

  it('stops retrying after one unreadable week', async () => {
    mockDailySteps(() => createNativeError('PERMISSION_ERROR'));
    await nativeHealthSource.readDailyValues('steps', { start: '2026-01-01', end: '2027-01-01' });
    expect(aggregateGroupByPeriod).toHaveBeenCalledTimes(9);
  });

  it('rejects on an error that does not depend on the dates', async () => {
    mockDailySteps(() => createNativeError('IO_EXCEPTION'));
    await expect(nativeHealthSource.readDailyValues('steps', RANGE)).rejects.toThrow(
      'IO_EXCEPTION',
    );
  });
});

describe.each([
  ['0', 0],
  ['PERMISSION_ERROR', createNativeError('PERMISSION_ERROR')],
  ['IO_EXCEPTION', createNativeError('IO_EXCEPTION')],
])('with 30 days of 6,000 steps and %s for older days', (_, olderReply) => {
  beforeEach(() => mockDailySteps((dayDate) => (dayDate >= FIRST_RECENT_DATE ? 6000 : olderReply)));

  it('stores only those 30 days', async () => {
    const values = await importMetric(nativeHealthSource, 'steps');
    expect(values.map(({ value }) => value)).toEqual(Array(30).fill(6000));
  });

  it('finds no trend', async () => {
    const runtime = await createConnectedUser(nativeHealthSource);
    await importHealthSamples(runtime);
    expect(getUser(runtime).evaluation.trajectories[0]?.projection?.trend).toBe(0);
  });
});

describe('records', () => {
  it.each([1, 3, 7])('subtracts awake stage %d from a sleep record', async (stage) => {
    const stages = [
      { ...buildInterval('11T23:00', '12T02:00'), stage: 4 },
      { ...buildInterval('12T02:00', '12T02:30'), stage },
    ];
    healthConnect.readRecords.mockResolvedValue({
      records: [{ ...buildInterval('11T23:00', '12T06:00'), stages }],
    });
    expect(await nativeHealthSource.readDailyValues('sleepMin', RANGE)).toEqual([
      { dayDate: '2027-01-12', value: 390 },
    ]);
  });

  it('merges sleep records from two pages', async () => {
    healthConnect.readRecords
      .mockResolvedValueOnce({ records: [buildInterval('11T23:00', '12T06:00')], pageToken: '2' })
      .mockResolvedValueOnce({ records: [buildInterval('11T23:30', '12T06:30')] });
    expect(await nativeHealthSource.readDailyValues('sleepMin', RANGE)).toEqual([
      { dayDate: '2027-01-12', value: 450 },
    ]);
  });

  it('follows pageToken until it is an empty string', async () => {
    const readRecords: jest.Mock = healthConnect.readRecords;
    readRecords
      .mockResolvedValueOnce({ records: [], pageToken: '2' })
      .mockResolvedValueOnce({ records: [], pageToken: '' });
    await nativeHealthSource.readDailyValues('walkSpeed', RANGE);
    expect(readRecords.mock.calls.map(([, { pageToken }]) => pageToken)).toEqual([undefined, '2']);
  });

  it('takes the median of the speeds from 0.3 to 2 m/s', async () => {
    const time = new Date('2027-01-12T22:00').toISOString();
    const samples = [0.1, 0.9, 1.1, 1.8, 3, 6].map((inMetersPerSecond) => ({
      time,
      speed: { inMetersPerSecond },
    }));
    healthConnect.readRecords.mockResolvedValue({ records: [{ samples }] });
    expect(await nativeHealthSource.readDailyValues('walkSpeed', RANGE)).toEqual([
      { dayDate: '2027-01-12', value: 1.1 },
    ]);
  });
});
