import { TABLE_LABELS } from '@/lib/reports/export/table-labels';

import { BACKUP_FILE_PREFIX, MAX_BACKUP_MEGABYTES } from './backup-file';
import type { BackupError } from './parse-backup';

interface ErrorDescription {
  title: string;
  message: string;
}

const FILE_NAME_ADVICE = `Look for a file whose name starts with “${BACKUP_FILE_PREFIX}”.`;
const NEW_BACKUP_ADVICE = 'Try another copy, or save a new backup on your old phone.';

const ERROR_DESCRIPTIONS: Record<BackupError['cause'], ErrorDescription> = {
  unreadable: {
    title: 'We couldn’t open that file',
    message: `${FILE_NAME_ADVICE} If it is stored online, download it to this phone first.`,
  },
  tooLarge: {
    title: 'That file is too large',
    message: `A backup can’t be over ${MAX_BACKUP_MEGABYTES} MB. ${FILE_NAME_ADVICE}`,
  },
  empty: {
    title: 'That file is empty',
    message: `It may not have finished downloading. ${NEW_BACKUP_ADVICE}`,
  },
  foreign: { title: 'That isn’t a Spryway backup', message: FILE_NAME_ADVICE },
  export: {
    title: 'That’s an export, not a backup',
    message: `An export is for reading in other apps, and can’t be restored. ${FILE_NAME_ADVICE}`,
  },
  truncated: {
    title: 'That backup is incomplete',
    message: `Part of the file is missing. ${NEW_BACKUP_ADVICE}`,
  },
  newerVersion: {
    title: 'Update Spryway first',
    message: 'That backup was saved by a newer version. Update the app, then choose it again.',
  },
  invalid: { title: 'That backup is damaged', message: NEW_BACKUP_ADVICE },
};

export function describeBackupError({ cause, tableName }: BackupError): ErrorDescription {
  const { title, message } = ERROR_DESCRIPTIONS[cause];
  if (!tableName) return { title, message };
  return {
    title,
    message: `We found a problem in its ${TABLE_LABELS[tableName].toLowerCase()}. ${message}`,
  };
}
