import { HEALTH_METRICS, type HealthMetric } from '@/lib/content/taxonomy';
import { createRecord } from '@/lib/domain/collections';
import { type DailyValue, filterByDateRange } from '@/lib/domain/health/daily-values';
import { deleteAllData } from '@/lib/state/commands/delete-all-data';
import {
  connectHealthStore,
  disconnectHealthStore,
  saveHealthValues,
} from '@/lib/state/commands/health';
import { importHealthSamples } from '@/lib/state/commands/health-import';
import { createPendingPromise } from '@dev/fake-modes';
import { restoreBackupText, saveBackupText } from '@test/backup-commands';
import { buildHealthValues } from '@test/builders';
import { createFakeHealthSource } from '@test/fakeHealthSource';
import { createConnectedUser, listStoredValues } from '@test/health-runtime';
import { advanceDays, getUser, type TestRuntime } from '@test/test-runtime';

const readSampleValues = createFakeHealthSource().readDailyValues;

let runtime: TestRuntime;
let readDailyValues: jest.SpiedFunction<typeof readSampleValues>;

function mockFailingMetric(
  failingMetric: HealthMetric,
  createFailure: () => Promise<never> = () => Promise.reject(new Error('IO_EXCEPTION')),
) {
  readDailyValues.mockImplementation((metric, range) =>
    metric === failingMetric ? createFailure() : readSampleValues(metric, range),
  );
}

function mockStoreValues(values: Partial<Record<HealthMetric, DailyValue[]>>) {
  readDailyValues.mockImplementation(async (metric, range) =>
    filterByDateRange(values[metric] ?? [], range),
  );
}

/** Calls `callback` while an import waits for its reads, and then completes the import. */
async function runDuringImport(callback: () => unknown) {
  readDailyValues.mockImplementationOnce(async (metric, range) => {
    await new Promise((resolve) => setTimeout(resolve, 1000));
    return readSampleValues(metric, range);
  });
  const importPromise = importHealthSamples(runtime);
  await jest.advanceTimersByTimeAsync(500);
  await callback();
  await jest.advanceTimersByTimeAsync(500);
  await importPromise;
}

function getConnection() {
  return runtime.store.getState().settings.healthConnection;
}

beforeEach(async () => {
  runtime = await createConnectedUser();
  readDailyValues = jest.spyOn(runtime.services.health, 'readDailyValues');
});

describe('the first import', () => {
  it('stores 90 days, plus today for metrics that are not cumulative', async () => {
    await importHealthSamples(runtime);
    expect(
      createRecord(HEALTH_METRICS, (metric) => listStoredValues(runtime, metric).length),
    ).toEqual({ steps: 90, flights: 90, walkSpeed: 91, sleepMin: 91, restingHr: 91 });
  });

  it('recomputes the scored inputs', async () => {
    mockStoreValues({ steps: buildHealthValues('steps', 6000) });
    await importHealthSamples(runtime);
    expect(getUser(runtime).evaluation.inputs.steps?.value).toBe(6000);
  });

  it.each([
    ['steps', NaN],
    ['steps', Infinity],
    ['steps', -1],
    ['steps', 100_001],
    ['walkSpeed', 12],
    ['sleepMin', 1440],
    ['restingHr', 5],
    ['flights', 0],
  ] as const)('drops a %s value of %d', async (metric, value) => {
    mockStoreValues({ [metric]: [{ dayDate: '2027-01-12', value }] });
    await importHealthSamples(runtime);
    expect(listStoredValues(runtime, metric)).toEqual([]);
  });
});

describe('a later import', () => {
  it('stores Monday records that arrive between two Tuesday imports, one row a day', async () => {
    const sundayHeartRate = { dayDate: '2027-01-10', value: 61 };
    runtime.services.clock.setNow(new Date('2027-01-12T07:00'));
    mockStoreValues({
      restingHr: [sundayHeartRate],
      sleepMin: [{ dayDate: '2027-01-11', value: 30 }],
    });
    await importHealthSamples(runtime);

    const restingHr = [sundayHeartRate, { dayDate: '2027-01-11', value: 63 }];
    const sleepMin = [{ dayDate: '2027-01-11', value: 430 }];
    runtime.services.clock.setNow(new Date('2027-01-12T09:00'));
    mockStoreValues({ restingHr, sleepMin });
    await importHealthSamples(runtime);

    expect(listStoredValues(runtime, 'restingHr')).toEqual(restingHr);
    expect(listStoredValues(runtime, 'sleepMin')).toEqual(sleepMin);
  });

  it('does not change the state when no value changed', async () => {
    await importHealthSamples(runtime);
    const state = runtime.store.getState();
    await importHealthSamples(runtime);
    expect(runtime.store.getState()).toBe(state);
  });

  it('reads every day after 365 days without an import', async () => {
    await importHealthSamples(runtime);
    advanceDays(runtime, 365);
    await importHealthSamples(runtime);
    expect(listStoredValues(runtime, 'steps')).toHaveLength(455);
  });

  it('does not start from a stored date in the future', async () => {
    saveHealthValues(runtime, [{ metric: 'steps', dayDate: '2030-01-01', value: 5000 }]);
    await importHealthSamples(runtime);
    expect(listStoredValues(runtime, 'steps')).toHaveLength(91);
  });

  it.each(['empty', 'revoked', 'unavailable'] as const)(
    'keeps stored values in mode %s',
    async (mode) => {
      await importHealthSamples(runtime);
      runtime.services.health.mode = mode;
      await importHealthSamples(runtime);
      expect(listStoredValues(runtime, 'steps')).toHaveLength(90);
    },
  );
});

describe('a failing metric', () => {
  it.each([
    ['rejects', undefined],
    ['hangs', createPendingPromise],
  ])('does not stop the other metrics when it %s', async (_, createFailure) => {
    mockFailingMetric('sleepMin', createFailure);
    const importPromise = importHealthSamples(runtime);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(await importPromise).toMatchObject({ failedMetrics: ['sleepMin'], valueCount: 362 });
  });

  it.each([
    [1, 91],
    [365, 455],
  ])('skips no day when the next import is %d days later', async (dayCount, expectedCount) => {
    mockFailingMetric('steps');
    await importHealthSamples(runtime);
    advanceDays(runtime, dayCount);
    readDailyValues.mockRestore();
    await importHealthSamples(runtime);
    expect(listStoredValues(runtime, 'steps')).toHaveLength(expectedCount);
  });

  it('gets its older days on the next import when only they failed', async () => {
    readDailyValues.mockImplementation((metric, range) =>
      range.start < '2026-12-15'
        ? Promise.reject(new Error('IO_EXCEPTION'))
        : readSampleValues(metric, range),
    );
    await importHealthSamples(runtime);
    readDailyValues.mockRestore();
    await importHealthSamples(runtime);
    expect(listStoredValues(runtime, 'steps')).toHaveLength(90);
  });
});

describe('healthConnection', () => {
  it('becomes denied when the permission is revoked', async () => {
    runtime.services.health.mode = 'revoked';
    await importHealthSamples(runtime);
    expect(getConnection()).toBe('denied');
  });

  it('prevents reads when it is disconnected', async () => {
    disconnectHealthStore(runtime);
    await importHealthSamples(runtime);
    expect(readDailyValues).not.toHaveBeenCalled();
  });

  it('stays disconnected when a permission check ends after Disconnect', async () => {
    const importPromise = importHealthSamples(runtime);
    disconnectHealthStore(runtime);
    await importPromise;
    expect(getConnection()).toBe('disconnected');
  });
});

describe('a running import', () => {
  it('is shared with an overlapping call', async () => {
    await Promise.all([importHealthSamples(runtime), importHealthSamples(runtime)]);
    expect(readDailyValues).toHaveBeenCalledTimes(10);
  });

  it.each([
    ['Disconnect', disconnectHealthStore],
    ['Delete all data', deleteAllData],
  ])('writes nothing after %s', async (_, command) => {
    await runDuringImport(() => command(runtime));
    expect(listStoredValues(runtime, 'steps')).toEqual([]);
  });

  it('writes nothing after a restore', async () => {
    const backupText = await saveBackupText(runtime);
    await runDuringImport(() => restoreBackupText(runtime, backupText));
    expect(listStoredValues(runtime, 'steps')).toEqual([]);
  });

  it('does not block a new import after reconnecting', async () => {
    await runDuringImport(async () => {
      disconnectHealthStore(runtime);
      await connectHealthStore(runtime);
      await importHealthSamples(runtime);
    });
    expect(listStoredValues(runtime, 'steps')).toHaveLength(90);
  });
});
