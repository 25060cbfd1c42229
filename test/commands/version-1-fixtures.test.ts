import { readFileSync } from 'node:fs';

import { ACTIONS } from '@/lib/content/actions/action-library';
import { SOURCES } from '@/lib/content/sources';
import { readAllRows, type TableName } from '@/lib/db/all-rows';
import { createRuntime } from '@/lib/state/runtime';
import { restoreBackupText } from '@test/backup-commands';
import backupFixture from '@test/fixtures/backup-v1.json';
import contentKeys from '@test/fixtures/content-keys-v1.json';
import { createEmptyRuntime, getUser } from '@test/test-runtime';
import { createTestServices, type TestServices } from '@test/test-services';

// Both fixtures hold the same user, as version 1 wrote it. They must never be regenerated.

/** A week after the fixtures' rows, so that the recompute replaces only the trajectory. */
const OPENING_TIME = new Date('2027-01-21T09:00:00');
const { trajectoryCells: _trajectoryCells, ...expectedTables } = backupFixture.tables;

async function createFixtureServices() {
  const services = await createTestServices(readFileSync('test/fixtures/database-v1.sqlite'));
  services.clock.setNow(OPENING_TIME);
  return services;
}

async function openDatabaseFixture() {
  return createRuntime(await createFixtureServices());
}

async function restoreBackupFixture() {
  const runtime = await createEmptyRuntime();
  runtime.services.clock.setNow(OPENING_TIME);
  await restoreBackupText(runtime, readFileSync('test/fixtures/backup-v1.json', 'utf8'));
  return runtime;
}

function readMigratedSchema(services: TestServices) {
  createRuntime(services);
  return services.sqlite.exec('SELECT name, sql FROM sqlite_master ORDER BY name');
}

it('has rows in every table of version 1', () => {
  expect(Object.values(backupFixture.tables).filter((rows) => rows.length > 0)).toHaveLength(11);
});

it('migrates the version 1 database to the schema of a new install', async () => {
  const expectedSchema = readMigratedSchema(await createTestServices());

  expect(readMigratedSchema(await createFixtureServices())).toEqual(expectedSchema);
});

describe.each([
  ['database', openDatabaseFixture],
  ['backup', restoreBackupFixture],
])('the version 1 %s', (_, openFixture) => {
  it.each(Object.entries(expectedTables))(
    'opens with every row of %s',
    async (name, expectedRows) => {
      const { database } = await openFixture();

      const rows = readAllRows(database)[name as TableName];

      expect(rows.slice(0, expectedRows.length)).toMatchObject(expectedRows);
    },
  );

  it('scores the stored chair stand', async () => {
    expect(getUser(await openFixture()).evaluation.domains.strength).toBe(45);
  });
});

it.each([
  ['actionKeys', ACTIONS],
  ['sourceKeys', SOURCES],
])('still has all %s that version 1 rows can hold', (name, items) => {
  expect(items.map(({ key }) => key)).toEqual(expect.arrayContaining(contentKeys[name]));
});
