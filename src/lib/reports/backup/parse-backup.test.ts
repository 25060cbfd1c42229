import fixture from '@test/fixtures/backup-v1.json';

import { parseBackup } from './parse-backup';

type TableName = keyof typeof fixture.tables;

const TEXT = JSON.stringify(fixture);

function parseWithRows(tableName: TableName, rows: unknown) {
  return parseBackup(
    JSON.stringify({ ...fixture, tables: { ...fixture.tables, [tableName]: rows } }),
  );
}

function parseWithFirstRowChanged(tableName: TableName, changes: object) {
  const [firstRow, ...otherRows] = fixture.tables[tableName];
  return parseWithRows(tableName, [{ ...firstRow, ...changes }, ...otherRows]);
}

function buildFailure(cause: string, tableName?: TableName) {
  return { ok: false, error: { cause, tableName } };
}

describe('a valid backup', () => {
  it.each([
    ['as written', TEXT],
    ['with a byte order mark', `\uFEFF${TEXT}`],
    ['indented with CRLF', `${JSON.stringify(fixture, null, '\t').replaceAll('\n', '\r\n')}\r\n`],
    ['with escaped Unicode', TEXT.replace('孫', '\\u5b6b')],
    ['with reordered keys', JSON.stringify(Object.fromEntries(Object.entries(fixture).reverse()))],
    ['with an added entitlement', JSON.stringify({ ...fixture, entitlement: { isPro: true } })],
  ])('has the same content %s', (_, text) => {
    expect(parseBackup(text)).toEqual({ ok: true, backup: fixture });
  });

  it.each<[TableName, object]>([
    ['userProfiles', { weightKg: 24.95 }],
    ['userProfiles', { weightKg: 300.28 }],
    ['userProfiles', { birthYear: 1920 }],
    ['userProfiles', { birthYear: 1987 }],
    ['goals', { targetAge: 70 }],
    ['goals', { presetKey: null, customTitle: '🚲'.repeat(60) }],
    ['checkResults', { value: 0 }],
  ])('may have %s with %j', (tableName, changes) => {
    expect(parseWithFirstRowChanged(tableName, changes).ok).toBe(true);
  });
});

describe('a file that is not a complete backup of a known version', () => {
  it.each([
    ['empty', ''],
    ['empty', '\uFEFF \r\n'],
    ['foreign', '%PDF-1.7'],
    ['foreign', 'null'],
    ['foreign', '[1, 2]'],
    ['foreign', '{"format":"other-app","version":1}'],
    ['newerVersion', '{"format":"spryway-backup","version":2}'],
    ['invalid', '{"format":"spryway-backup"}'],
    ['invalid', '{"format":"spryway-backup","version":1}'],
  ])('fails as %s for %j', (cause, text) => {
    expect(parseBackup(text)).toEqual(buildFailure(cause));
  });

  it('fails as invalid when it is complete but has a syntax error', () => {
    expect(parseBackup(TEXT.replace('"mood":4', '"mood":NaN'))).toEqual(buildFailure('invalid'));
  });

  it.each([26, 500, TEXT.length - 1])('fails as truncated after %d characters', (length) => {
    expect(parseBackup(TEXT.slice(0, length))).toEqual(buildFailure('truncated'));
  });
});

describe('a backup with invalid content', () => {
  it.each<[TableName, object]>([
    ['userProfiles', { birthYear: '1955' }],
    ['userProfiles', { birthYear: 1919 }],
    ['userProfiles', { birthYear: 1988 }],
    ['userProfiles', { weightKg: -1 }],
    ['userProfiles', { units: undefined }],
    ['settings', { setupCompletedAt: null }],
    ['settings', { planWeekdays: [] }],
    ['settings', { paletteKey: 'neon' }],
    ['settings', { limitations: ['knee', 'knee'] }],
    ['settings', { reminder: { weekday: 7, hour: 9, minute: 0 } }],
    ['goals', { customTitle: 'Both kinds' }],
    ['goals', { presetKey: null }],
    ['goals', { presetKey: null, customTitle: 'ab' }],
    ['goals', { linkedDomains: [] }],
    ['goals', { linkedDomains: ['mind'] }],
    ['goals', { presetKey: 'unknown' }],
    ['checkResults', { value: 41 }],
    ['checkResults', { value: 12.5 }],
    ['checkResults', { unable: true }],
    ['checkResults', { type: 'balance4', value: 3, stagesPassed: null }],
    ['checkResults', { takenAt: 9e15 }],
    ['checkIns', { mood: 6 }],
    ['checkIns', { fall: 0 }],
    ['checkIns', { weekStart: '2027-01-10' }],
    ['healthSamples', { value: 0 }],
    ['healthSamples', { id: '2027-02-30:steps', dayDate: '2027-02-30' }],
    ['healthSamples', { id: '2027-03-01:steps' }],
    ['domainScores', { score: 101 }],
    ['domainScores', { id: '2027-01-11:ability:heart', domain: 'heart' }],
    ['trajectoryCells', { goalId: 'missing' }],
    ['weeklyActions', { goalId: 'missing' }],
    ['weeklyActions', { actionKey: 'unknown' }],
    ['weeklyActions', { loggedWeekdays: [7] }],
    ['safetyPauses', { clearReason: null }],
    ['coachMessages', { sourceKey: 'unknown' }],
  ])('fails for %s with %j', (tableName, changes) => {
    expect(parseWithFirstRowChanged(tableName, changes)).toEqual(
      buildFailure('invalid', tableName),
    );
  });

  describe.each(Object.keys(fixture.tables) as TableName[])('%s', (tableName) => {
    const rows = fixture.tables[tableName];

    it('must be present', () => {
      expect(parseWithRows(tableName, undefined)).toEqual(buildFailure('invalid', tableName));
    });

    it('must not repeat a primary key', () => {
      expect(parseWithRows(tableName, [...rows, rows[0]])).toEqual(
        buildFailure('invalid', tableName),
      );
    });

    it('must not hold a null row', () => {
      expect(parseWithRows(tableName, [null])).toEqual(buildFailure('invalid', tableName));
    });
  });

  it.each(['checkIns', 'weeklyActions'] as const)('fails when %s repeats a unique key', (name) => {
    const rows = fixture.tables[name];

    expect(parseWithRows(name, [...rows, { ...rows[0], id: 'other' }])).toEqual(
      buildFailure('invalid', name),
    );
  });

  it.each(['userProfiles', 'settings'] as const)('fails when %s is empty', (tableName) => {
    expect(parseWithRows(tableName, [])).toEqual(buildFailure('invalid', tableName));
  });

  it('fails with no active goal', () => {
    const goals = fixture.tables.goals.map((goal) => ({ ...goal, archived: true }));

    expect(parseWithRows('goals', goals)).toEqual(buildFailure('invalid', 'goals'));
  });

  it('fails with six active goals', () => {
    const { goals } = fixture.tables;
    const addedGoals = ['a', 'b', 'c', 'd'].map((id) => ({ ...goals[0], id }));

    expect(parseWithRows('goals', [...goals, ...addedGoals])).toEqual(
      buildFailure('invalid', 'goals'),
    );
  });
});
