import { type RowCounts, TABLE_NAMES } from '@/lib/db/all-rows';
import { createRecord } from '@/lib/domain/collections';
import type { Settings } from '@/lib/domain/entities';
import { formatCount, formatDate, formatList } from '@/lib/domain/format';

import type { Backup } from './backup-file';

/** The state of this phone before the restore. */
interface CurrentData {
  counts: RowCounts;
  settings: Settings;
  isPaused: boolean;
}

interface RestoreSummary {
  /** When the backup was saved, and whose it is. */
  origin: string;
  counts: RowCounts;
  /** What the restore replaces. Null when this phone has no profile yet. */
  warning: string | null;
  notes: string[];
}

const REPLACED_RECORD_NOUNS = [
  ['goals', 'goal'],
  ['checkResults', 'check result'],
  ['checkIns', 'check-in'],
] as const;

function describeOrigin({ createdAt, tables }: Backup): string {
  const date = new Date(createdAt);
  const birthYear = tables.userProfiles.map((profile) => profile.birthYear).join();
  return `Saved on ${formatDate(date, 'monthDayYear')} at ${formatDate(date, 'time')}, for someone born in ${birthYear}.`;
}

function describeReplacedData(counts: RowCounts): string | null {
  if (counts.userProfiles === 0) return null;
  const records = REPLACED_RECORD_NOUNS.filter(([name]) => counts[name] > 0).map(([name, noun]) =>
    formatCount(counts[name], noun),
  );
  return `This replaces all Spryway data on this phone, including ${formatList(['your profile', ...records])}. It can’t be undone.`;
}

function listNotes({ tables }: Backup, { settings, isPaused }: CurrentData): string[] {
  const [backupSettings] = tables.settings;
  const notes = [];
  if (isPaused) notes.push('Restoring an earlier backup does not end your exercise pause.');
  if (backupSettings?.healthConnection === 'connected' || settings.healthConnection === 'connected')
    notes.push('To keep adding steps and sleep, connect your health data again in Settings.');
  if (backupSettings?.reminder && !settings.reminder)
    notes.push('To get your check-in reminder on this phone, allow it in Settings.');
  return notes;
}

export function summarizeRestore(backup: Backup, current: CurrentData): RestoreSummary {
  return {
    origin: describeOrigin(backup),
    counts: createRecord(TABLE_NAMES, (name) => backup.tables[name].length),
    warning: describeReplacedData(current.counts),
    notes: listNotes(backup, current),
  };
}
