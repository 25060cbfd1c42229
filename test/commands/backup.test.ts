import { HEALTH_METRICS } from '@/lib/content/taxonomy';
import { countAllRows } from '@/lib/db/all-rows';
import { TimeoutError } from '@/lib/services/timeout';
import { pickBackup, shareBackup } from '@/lib/state/commands/backup';
import { shareExport } from '@/lib/state/commands/export';
import { clearSafetyPause, saveSafetyAnswers } from '@/lib/state/commands/safety';
import { saveSettings } from '@/lib/state/commands/settings';
import { createPendingPromise } from '@dev/fake-modes';
import { pickBackupText, restoreBackupText, saveBackupText } from '@test/backup-commands';
import { buildCheckInAnswers, buildHealthValues } from '@test/builders';
import { createCompleteUser } from '@test/complete-user';
import fixture from '@test/fixtures/backup-v1.json';
import {
  advanceDays,
  createAssessedUser,
  createEmptyRuntime,
  createUser,
  getUser,
  readAllTables,
} from '@test/test-runtime';

const BACKUP_TEXT = JSON.stringify(fixture);

describe('shareBackup', () => {
  it('shares one dated JSON file for a free user', async () => {
    const runtime = await createUser();

    await shareBackup(runtime);

    expect(runtime.services.files.sharedFiles).toMatchObject([
      { fileName: 'Spryway-backup-2027-01-14.json', type: 'json' },
    ]);
  });

  it('leaves out the entitlement', async () => {
    const text = await saveBackupText(await createUser({ isPro: true }));

    expect(text).not.toMatch(/isPro|yearly|expiresAt|TrialUsed/);
  });

  it('times out when writing hangs', async () => {
    const runtime = await createUser();
    runtime.services.files.mode = 'hang';

    const promise = shareBackup(runtime);
    jest.advanceTimersByTime(30_000);

    await expect(promise).rejects.toThrow(TimeoutError);
  });
});

describe('pickBackup', () => {
  it('returns null when the user cancels', async () => {
    expect(await pickBackup(await createUser())).toBeNull();
  });

  it('rejects a file over 50 MB without reading it', async () => {
    const runtime = await createUser();
    const readText = jest.fn();
    runtime.services.files.nextPickedFile = { sizeBytes: 50_000_001, readText };

    expect(await pickBackup(runtime)).toEqual({ ok: false, error: { cause: 'tooLarge' } });
    expect(readText).not.toHaveBeenCalled();
  });

  it('reads a file of exactly 50 MB', async () => {
    const runtime = await createUser();
    runtime.services.files.nextPickedFile = {
      sizeBytes: 50_000_000,
      readText: async () => BACKUP_TEXT,
    };

    expect(await pickBackup(runtime)).toMatchObject({ ok: true });
  });

  it('times out when reading hangs', async () => {
    const runtime = await createUser();
    runtime.services.files.nextPickedFile = { sizeBytes: 1, readText: createPendingPromise };

    const error = pickBackup(runtime).catch((reason) => reason);
    await jest.advanceTimersByTimeAsync(30_000);

    expect(await error).toBeInstanceOf(TimeoutError);
  });

  it.each(['csv', 'json'] as const)('recognizes a %s export', async (type) => {
    const runtime = await createUser({ isPro: true });
    await shareExport(runtime, type);

    const result = await pickBackupText(runtime, runtime.services.files.sharedFiles[0].content);

    expect(result).toEqual({ ok: false, error: { cause: 'export' } });
  });

  it('runs no SQL', async () => {
    const runtime = await createUser();
    const logQuery = jest.spyOn(runtime.services.sqlLogger, 'logQuery');

    await pickBackupText(runtime, BACKUP_TEXT);

    expect(logQuery).not.toHaveBeenCalled();
  });
});

describe('restoreBackup', () => {
  it('leaves no row of the data that it replaces', async () => {
    const sourceRuntime = await createUser({ profile: { birthYear: 1940 }, presetKeys: ['walk'] });
    const runtime = await createCompleteUser();

    await restoreBackupText(runtime, await saveBackupText(sourceRuntime));

    expect(readAllTables(runtime)).toEqual(readAllTables(sourceRuntime));
  });

  it.each([true, false])('keeps isPro %s', async (isPro) => {
    const text = await saveBackupText(await createUser({ isPro: !isPro }));
    const runtime = await createUser({ isPro });

    await restoreBackupText(runtime, text);

    expect(runtime.store.getState().isPro).toBe(isPro);
  });

  it('disconnects the health store', async () => {
    const runtime = await createUser();
    saveSettings(runtime, { healthConnection: 'connected' });

    await restoreBackupText(runtime, await saveBackupText(runtime));

    expect(runtime.store.getState().settings.healthConnection).toBe('disconnected');
  });

  it('keeps a pause that started after the backup', async () => {
    const runtime = await createAssessedUser();
    const text = await saveBackupText(runtime);
    saveSafetyAnswers(runtime, buildCheckInAnswers({ fall: true }));

    await restoreBackupText(runtime, text);

    expect(getUser(runtime).safety.isPaused).toBe(true);
  });

  it('keeps a later chest pain event that awaits a doctor', async () => {
    const runtime = await createAssessedUser();
    const text = await saveBackupText(runtime);
    saveSafetyAnswers(runtime, buildCheckInAnswers({ chestPain: true }));
    clearSafetyPause(runtime, 'feelWell');

    await restoreBackupText(runtime, text);

    expect(getUser(runtime).records.safetyPauses).toMatchObject([{ trigger: 'chestPain' }]);
  });

  it('restores the pause of a backup on a new phone', async () => {
    const text = await saveBackupText(await createUser({ checkIn: { fall: true } }));
    const runtime = await createEmptyRuntime();

    await restoreBackupText(runtime, text);

    expect(getUser(runtime).safety.isPaused).toBe(true);
  });

  it('plans the current week from a backup that is a year old', async () => {
    const runtime = await createEmptyRuntime();
    advanceDays(runtime, 364);

    await restoreBackupText(runtime, BACKUP_TEXT);

    expect(getUser(runtime).actions).toMatchObject([{ weekStart: '2028-01-10' }]);
  });

  it('inserts 30,000 rows in 60 statements', async () => {
    const healthSamples = HEALTH_METRICS.flatMap((metric) =>
      buildHealthValues(metric, 60, 6000),
    ).map((sample) => ({ ...sample, id: `${sample.dayDate}:${sample.metric}`, importedAt: 0 }));
    const text = JSON.stringify({ ...fixture, tables: { ...fixture.tables, healthSamples } });
    const runtime = await createEmptyRuntime();
    const logQuery = jest.spyOn(runtime.services.sqlLogger, 'logQuery');

    await restoreBackupText(runtime, text);

    const inserts = logQuery.mock.calls.filter(([query]) =>
      query.startsWith('insert into "health_samples"'),
    );
    expect(inserts).toHaveLength(60);
    expect(countAllRows(runtime.database).healthSamples).toBe(30_000);
  });

  it('changes nothing when any one SQL statement fails', async () => {
    const referenceRuntime = await createAssessedUser();
    const logQuery = jest.spyOn(referenceRuntime.services.sqlLogger, 'logQuery');
    await restoreBackupText(referenceRuntime, BACKUP_TEXT);
    const runtime = await createAssessedUser();
    const expectedTables = readAllTables(runtime);

    for (const failingIndex of logQuery.mock.calls.keys()) {
      let statementIndex = 0;
      runtime.services.sqlLogger.logQuery = () => {
        if (statementIndex++ === failingIndex) throw new Error('disk I/O error');
      };

      await expect(restoreBackupText(runtime, BACKUP_TEXT)).rejects.toThrow();
      expect(readAllTables(runtime)).toEqual(expectedTables);
    }
  });
});
