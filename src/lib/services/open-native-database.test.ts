import { sql } from 'drizzle-orm';
import { openDatabaseSync } from 'expo-sqlite';

import { openNativeDatabase } from './open-native-database';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

it('finalizes a statement after it has run', async () => {
  const calls = [];
  const statement = {
    executeSync: () => ({ changes: calls.push('execute') }),
    finalizeSync: () => calls.push('finalize'),
  };
  openDatabaseSync.mockReturnValue({ prepareSync: () => statement });

  openNativeDatabase('test.db').run(sql`SELECT 1`);
  await Promise.resolve();

  expect(calls).toEqual(['execute', 'finalize']);
});
