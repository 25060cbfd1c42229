import * as z from 'zod/mini';

import { TABLE_NAMES, type TableName } from '@/lib/db/all-rows';
import { isOneOf } from '@/lib/domain/collections';
import { CSV_COLUMNS, EXPORT_FORMAT } from '@/lib/reports/export/export-format';

import { type Backup, BACKUP_FORMAT, BACKUP_VERSION } from './backup-file';
import { backupSchema } from './backup-schema';

export interface BackupError {
  cause:
    | 'unreadable'
    | 'tooLarge'
    | 'empty'
    | 'foreign'
    | 'export'
    | 'truncated'
    | 'newerVersion'
    | 'invalid';
  /** For "invalid": the first table that failed validation, if the fault is in a table. */
  tableName?: TableName;
}

export type BackupResult = { ok: true; backup: Backup } | { ok: false; error: BackupError };

/** The fields that every version of the file has. */
const headerSchema = z.object({ format: z.string(), version: z.optional(z.unknown()) });

/** Closes the last table, `tables` and the root object. */
const FILE_END_PATTERN = /\][\s,]*\}[\s,]*\}/;

export function createBackupFailure(cause: BackupError['cause']): BackupResult {
  return { ok: false, error: { cause } };
}

function diagnoseSyntaxError(text: string): BackupError['cause'] {
  if (text === '') return 'empty';
  if (text.startsWith(CSV_COLUMNS.join(','))) return 'export';
  if (!text.includes(`"${BACKUP_FORMAT}"`)) return 'foreign';
  return FILE_END_PATTERN.test(text) ? 'invalid' : 'truncated';
}

function validateBackup(json: unknown): BackupResult {
  const header = headerSchema.safeParse(json).data;
  if (header?.format === EXPORT_FORMAT) return createBackupFailure('export');
  if (header?.format !== BACKUP_FORMAT) return createBackupFailure('foreign');
  if (typeof header.version === 'number' && header.version > BACKUP_VERSION)
    return createBackupFailure('newerVersion');

  const result = backupSchema.safeParse(json);
  if (result.success) return { ok: true, backup: result.data };
  const tableName = result.error.issues[0]?.path.find((key) => isOneOf(TABLE_NAMES, key));
  return { ok: false, error: { cause: 'invalid', tableName } };
}

/** Validates the whole text of a backup file. */
export function parseBackup(fileText: string): BackupResult {
  // trim() also removes a byte order mark, which JSON.parse rejects.
  const text = fileText.trim();
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return createBackupFailure(diagnoseSyntaxError(text));
  }
  return validateBackup(json);
}
