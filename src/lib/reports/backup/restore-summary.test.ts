import { TABLE_NAMES } from '@/lib/db/all-rows';
import { createRecord } from '@/lib/domain/collections';
import type { Settings } from '@/lib/domain/entities';
import { buildSettings } from '@test/builders';
import fixture from '@test/fixtures/backup-v1.json';

import type { Backup } from './backup-file';
import { summarizeRestore } from './restore-summary';

const NO_ROWS = createRecord(TABLE_NAMES, () => 0);
const NEW_PHONE = { counts: NO_ROWS, settings: buildSettings(), isPaused: false };
const REMINDER = { weekday: 0, hour: 9, minute: 0 } as const;

function buildBackup(settings: Partial<Settings> = {}) {
  const tables = { ...fixture.tables, settings: [{ id: 1, ...buildSettings(settings) }] };
  return { ...fixture, tables } as Backup;
}

it('states the local time of the backup and the birth year', () => {
  expect(summarizeRestore(buildBackup(), NEW_PHONE).origin).toBe(
    'Saved on January 14, 2027 at 9:00 AM, for someone born in 1955.',
  );
});

it('has no warning on a phone with no profile', () => {
  expect(summarizeRestore(buildBackup(), NEW_PHONE).warning).toBeNull();
});

it('names the records that it replaces', () => {
  const counts = { ...NO_ROWS, userProfiles: 1, goals: 1, checkIns: 13 };

  expect(summarizeRestore(buildBackup(), { ...NEW_PHONE, counts }).warning).toBe(
    'This replaces all Spryway data on this phone, including your profile, 1 goal and 13 check-ins. It can’t be undone.',
  );
});

it.each([
  ['connected', 'disconnected'],
  ['disconnected', 'connected'],
] as const)(
  'says to reconnect health data when the backup is %s and the phone is %s',
  (saved, current) => {
    const phone = { ...NEW_PHONE, settings: buildSettings({ healthConnection: current }) };

    expect(summarizeRestore(buildBackup({ healthConnection: saved }), phone).notes).toEqual([
      'To keep adding steps and sleep, connect your health data again in Settings.',
    ]);
  },
);

it('says to allow a reminder that is new to the phone', () => {
  expect(summarizeRestore(buildBackup({ reminder: REMINDER }), NEW_PHONE).notes).toEqual([
    'To get your check-in reminder on this phone, allow it in Settings.',
  ]);
});

it('has no reminder note when the phone already has a reminder', () => {
  const phone = { ...NEW_PHONE, settings: buildSettings({ reminder: REMINDER }) };

  expect(summarizeRestore(buildBackup({ reminder: REMINDER }), phone).notes).toEqual([]);
});

it('says that an active pause continues', () => {
  expect(summarizeRestore(buildBackup(), { ...NEW_PHONE, isPaused: true }).notes).toEqual([
    'Restoring an earlier backup does not end your exercise pause.',
  ]);
});
