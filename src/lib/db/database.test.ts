import { sql } from 'drizzle-orm';

import {
  buildCheckIn,
  buildCheckResult,
  buildGoal,
  buildSafetyPause,
  buildWeeklyAction,
} from '@test/builders';
import { createTestServices } from '@test/test-services';

import { DATABASE_VERSION, initializeDatabase } from './database';
import * as schema from './schema';

let services;
let database;

beforeEach(async () => {
  services = await createTestServices();
  database = services.openDatabase();
});

it('migrates an empty database to the current version', () => {
  initializeDatabase(database);
  expect(database.values(sql`PRAGMA user_version`)).toEqual([[DATABASE_VERSION]]);
});

it('keeps the rows of a current database', () => {
  const goal = buildGoal();
  initializeDatabase(database);
  database.insert(schema.goals).values(goal).run();
  initializeDatabase(database);
  expect(database.select().from(schema.goals).all()).toEqual([goal]);
});

it('refuses a database from a newer release', () => {
  database.run(sql`PRAGMA user_version = 99`);
  expect(() => initializeDatabase(database)).toThrow(
    /user_version must be at most \d+, received 99/,
  );
});

it('rolls back a migration that fails', () => {
  services.sqlLogger.logQuery = (query) => {
    if (query.includes('weekly_actions')) throw new Error('disk I/O error');
  };
  expect(() => initializeDatabase(database)).toThrow();
  expect(database.values(sql`SELECT name FROM sqlite_master`)).toEqual([]);
});

it.each([
  ['a rating of 6', 'checkIns', [buildCheckIn({ mood: 6 })], 'mood_range'],
  ['two check-ins in one week', 'checkIns', [buildCheckIn(), buildCheckIn()], 'UNIQUE'],
  ['an unknown check type', 'checkResults', [buildCheckResult({ type: 'sprint' })], 'type_enum'],
  [
    'a goal with a preset and a title',
    'goals',
    [buildGoal({ customTitle: 'Garden' })],
    'preset_or_custom',
  ],
  [
    'an action without its goal',
    'weeklyActions',
    [buildWeeklyAction({ actionKey: 'tai-chi' })],
    'FOREIGN KEY',
  ],
  [
    'a cleared pause without a reason',
    'safetyPauses',
    [buildSafetyPause({ clearedAt: 1 })],
    'cleared_with_reason',
  ],
])('rejects %s', (_, tableName, rows, constraint) => {
  initializeDatabase(database);
  expect(() => database.insert(schema[tableName]).values(rows).run()).toThrow(constraint);
});
