import type { AllRows } from '@/lib/db/all-rows';
import type { LocalDate } from '@/lib/domain/calendar';

export const BACKUP_FORMAT = 'spryway-backup';
export const BACKUP_VERSION = 1;
export const BACKUP_FILE_PREFIX = 'Spryway-backup';
export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

export interface Backup {
  format: typeof BACKUP_FORMAT;
  version: typeof BACKUP_VERSION;
  /** An ISO 8601 date and time. */
  createdAt: string;
  tables: AllRows;
}

export function getBackupFileName(today: LocalDate): string {
  return `${BACKUP_FILE_PREFIX}-${today}.json`;
}

/** `format` comes first, so that a truncated file can still be recognized as a backup. */
export function createBackup(tables: AllRows, now: Date): Backup {
  return { format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt: now.toISOString(), tables };
}
