import { readAllRows, replaceAllRows } from '@/lib/db/all-rows';
import { listSafetyPauses } from '@/lib/db/repositories/safety-pauses';
import { updateSettings } from '@/lib/db/repositories/settings';
import { isAwaitingDoctor } from '@/lib/domain/safety/safety-status';
import {
  type Backup,
  createBackup,
  getBackupFileName,
  MAX_BACKUP_BYTES,
} from '@/lib/reports/backup/backup-file';
import {
  type BackupResult,
  createBackupFailure,
  parseBackup,
} from '@/lib/reports/backup/parse-backup';
import { FILE_TIMEOUT_MS } from '@/lib/services/files/file-service';
import { shareTextFile } from '@/lib/services/files/share-text-file';
import { applyTimeout } from '@/lib/services/timeout';
import { runCommand, type Runtime } from '@/lib/state/runtime';

/** Writes a backup file, opens the share sheet and returns the file's name. */
export async function shareBackup({ services, database, store }: Runtime): Promise<string> {
  const fileName = getBackupFileName(store.getState().today);
  const text = JSON.stringify(createBackup(readAllRows(database), services.clock.getNow()));
  await shareTextFile(services.files, { text, fileName, type: 'json' });
  return fileName;
}

/** Validates a file that the user picks, and changes nothing. Returns null when the user cancels. */
export async function pickBackup({ services }: Runtime): Promise<BackupResult | null> {
  const file = await services.files.pickFile();
  if (!file) return null;
  if (file.sizeBytes > MAX_BACKUP_BYTES) return createBackupFailure('tooLarge');
  return parseBackup(await applyTimeout(file.readText(), FILE_TIMEOUT_MS));
}

/**
 * Replaces all data with `backup`, but keeps each safety event on this phone that still restricts
 * exercise. It disconnects the health store, because a permission does not move between phones and
 * a running import must not write into the restored data.
 */
export function restoreBackup(runtime: Runtime, { tables }: Backup): void {
  runCommand(runtime, ({ transaction }) => {
    const backupPauseIds = new Set(tables.safetyPauses.map(({ id }) => id));
    const retainedPauses = listSafetyPauses(transaction).filter(
      (pause) =>
        (pause.clearedAt === null || isAwaitingDoctor(pause)) && !backupPauseIds.has(pause.id),
    );

    replaceAllRows(transaction, {
      ...tables,
      safetyPauses: [...tables.safetyPauses, ...retainedPauses],
    });
    updateSettings(transaction, { healthConnection: 'disconnected' });
  });
}
