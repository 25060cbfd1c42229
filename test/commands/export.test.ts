import { parse } from 'papaparse';

import { coachMessages } from '@/lib/db/schema';
import type { ExportType } from '@/lib/reports/export/export-format';
import { saveCheckIn } from '@/lib/state/commands/check-in';
import { shareExport } from '@/lib/state/commands/export';
import { addGoal } from '@/lib/state/commands/goals';
import { clearSafetyPause } from '@/lib/state/commands/safety';
import { buildCheckInAnswers } from '@test/builders';
import { createCompleteUser } from '@test/complete-user';
import { createUser, type TestRuntime } from '@test/test-runtime';

const PLAIN_TITLES = ['<img src=x>', 'Walk "el Camino", all of it', '孫と遊ぶ'];
const FORMULA_TITLES = ['=1+1', '+1+1', '-1+1', '@SUM(A1)'];

async function exportText(runtime: TestRuntime, type: ExportType) {
  await shareExport(runtime, type);
  return runtime.services.files.sharedFiles[0].content;
}

async function exportCsvRows(runtime: TestRuntime) {
  const { data, errors } = parse<Record<string, string>>(await exportText(runtime, 'csv'), {
    header: true,
  });
  if (errors.length > 0) throw new Error(`The CSV is malformed: ${JSON.stringify(errors)}`);
  return data;
}

async function exportCsvRow(runtime: TestRuntime, category: string) {
  return (await exportCsvRows(runtime)).find((row) => row.category === category);
}

async function exportJson(runtime: TestRuntime) {
  return JSON.parse(await exportText(runtime, 'json'));
}

async function createUserWithGoal(customTitle: string) {
  const runtime = await createUser({ isPro: true });
  addGoal(runtime, { presetKey: null, customTitle, targetAge: 80, linkedDomains: ['walking'] });
  return runtime;
}

/** At 19:00 in America/Chicago it is already Monday in UTC. */
async function createUserWithSundayCheckIn() {
  const runtime = await createUser({ isPro: true });
  runtime.services.clock.setNow(new Date('2027-01-10T19:00:00'));
  saveCheckIn(runtime, buildCheckInAnswers());
  return runtime;
}

describe('shareExport', () => {
  it.each(['csv', 'json'] as const)('shares one dated %s file', async (type) => {
    const runtime = await createUser({ isPro: true });

    await shareExport(runtime, type);

    expect(runtime.services.files.sharedFiles).toMatchObject([
      { fileName: `Spryway-export-2027-01-14.${type}`, type },
    ]);
  });

  it('rejects for a free user', async () => {
    await expect(shareExport(await createUser(), 'csv')).rejects.toThrow('requires access');
  });
});

describe('the CSV export', () => {
  let completeRows: Record<string, string>[];

  beforeAll(async () => {
    completeRows = await exportCsvRows(await createCompleteUser({ isPro: true }));
  });

  it('starts with a byte order mark and a CRLF-terminated header', async () => {
    expect(await exportText(await createUser({ isPro: true }), 'csv')).toMatch(
      /^\uFEFFcategory,date,item,value,unit,details,weekStart,recordedAt\r\n/,
    );
  });

  it.each([
    { category: 'Profile', item: 'Weight', value: '81.65', unit: 'kg' },
    { category: 'Settings', item: 'Aches and aids', value: 'Shoulder pain' },
    { category: 'Settings', item: 'Check-in reminder', value: 'Sunday at 20:05' },
    { category: 'Goals', item: 'Travel', value: '85', details: expect.stringMatching(/^Archived/) },
    { category: 'Trajectory', item: 'Get up from the floor', value: 'On Track' },
    { category: 'Safety reports', item: 'A fall', value: 'Spoke to a doctor', date: '2027-01-14' },
    {
      category: 'Check results',
      item: 'Chair stand',
      value: '12',
      recordedAt: '2027-01-14T15:00:00.000Z',
    },
    {
      category: 'Check results',
      item: 'Single-leg stand',
      value: '21.5',
      unit: 'seconds',
      details: 'Left leg',
    },
    { category: 'Check results', item: 'Single-leg stand', value: '18', details: 'Right leg' },
    {
      category: 'Check results',
      item: 'Grip strength',
      value: '',
      details: 'Could not do this safely',
    },
    { category: 'Check-ins', item: 'Mood', value: '4', unit: 'rating from 1 to 5' },
    { category: 'Check-ins', item: 'Any chest pain?', value: 'No' },
    {
      category: 'Weekly actions',
      value: '1',
      details: expect.stringContaining('logged on 2027-01-14'),
    },
    {
      category: 'Weekly actions',
      value: '0',
      details: expect.stringMatching(/^Declined; no time/),
    },
    { category: 'Coach messages', item: 'Coach', value: 'You passed 4 stages.\nKeep it up.' },
    { category: 'Scores', item: 'Strength', value: '45', weekStart: '2027-01-11' },
    {
      category: 'Health readings',
      item: 'Walking speed',
      value: '1.15',
      unit: 'm/s',
      date: '2027-01-13',
    },
  ])('has a $category row with the value $value', (expectedRow) => {
    expect(completeRows).toContainEqual(expect.objectContaining(expectedRow));
  });

  it.each(PLAIN_TITLES)('keeps the goal title %s', async (title) => {
    const rows = await exportCsvRows(await createUserWithGoal(title));

    expect(rows).toContainEqual(expect.objectContaining({ item: title, value: '80' }));
  });

  it.each(FORMULA_TITLES)('marks the goal title %s as text', async (title) => {
    const rows = await exportCsvRows(await createUserWithGoal(title));

    expect(rows).toContainEqual(expect.objectContaining({ item: `'${title}`, value: '80' }));
  });

  it('marks a formula with a line break as text', async () => {
    const runtime = await createCompleteUser({ isPro: true });
    runtime.database.update(coachMessages).set({ text: '=1\n+1' }).run();

    expect(await exportCsvRow(runtime, 'Coach messages')).toMatchObject({ value: "'=1\n+1" });
  });

  it('dates a Sunday check-in in the week of the previous Monday', async () => {
    expect(await exportCsvRow(await createUserWithSundayCheckIn(), 'Check-ins')).toMatchObject({
      date: '2027-01-10',
      weekStart: '2027-01-04',
    });
  });

  it('labels a safety report that the user retracted', async () => {
    const runtime = await createUser({ isPro: true, checkIn: { fall: true } });
    clearSafetyPause(runtime, 'mistake');

    expect(await exportCsvRow(runtime, 'Safety reports')).toMatchObject({
      value: 'Reported by mistake',
    });
  });
});

describe('the JSON export', () => {
  it.each([
    ['checkResults', { type: 'chairStand', value: 12, takenAt: '2027-01-14T15:00:00.000Z' }],
    ['checkResults', { type: 'grip', unable: true, value: null, unit: 'kg' }],
    ['healthSamples', { metric: 'sleepMin', dayDate: '2027-01-13', value: 435, unit: 'minutes' }],
    ['goals', { title: 'Travel', archived: true }],
    ['checkIns', { mood: 4, submittedAt: '2027-01-14T15:00:00.000Z' }],
    ['domainScores', { domain: 'strength', score: 45 }],
    ['trajectoryCells', { decadeStartAge: 72, status: 'OnTrack' }],
    ['weeklyActions', { loggedDates: ['2027-01-14'] }],
    ['safetyPauses', { trigger: 'fall', clearedAt: '2027-01-14T15:00:00.000Z' }],
    ['coachMessages', { role: 'user', text: 'How is my balance?' }],
  ])('lists %s with %j', async (key, expectedRecord) => {
    const json = await exportJson(await createCompleteUser({ isPro: true }));

    expect(json[key]).toContainEqual(expect.objectContaining(expectedRecord));
  });

  it('gives the weight of an imperial user in kg', async () => {
    expect(await exportJson(await createCompleteUser({ isPro: true }))).toMatchObject({
      profile: { units: 'imperial', weightKg: 81.65 },
      fieldUnits: { weightKg: 'kg' },
    });
  });

  it('has no epoch timestamp', async () => {
    expect(await exportText(await createCompleteUser({ isPro: true }), 'json')).not.toMatch(
      /\d{13}/,
    );
  });

  it.each([...PLAIN_TITLES, '=1+1'])('keeps the goal title %s', async (title) => {
    expect((await exportJson(await createUserWithGoal(title))).goals[1].title).toBe(title);
  });

  it('puts a Sunday check-in in the week of the previous Monday', async () => {
    expect((await exportJson(await createUserWithSundayCheckIn())).checkIns[0].weekStart).toBe(
      '2027-01-04',
    );
  });
});
