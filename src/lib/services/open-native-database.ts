import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

import type { Database } from '@/lib/db/database';

import { ignoreRejection } from './ignore-rejection';

/**
 * Drizzle prepares a statement for each query and never finalizes it, which leaks native memory.
 * Queries are synchronous, so each statement is finalized in a microtask. Do not use `prepare()`.
 */
export function openNativeDatabase(fileName: string): Database {
  const connection = openDatabaseSync(fileName);
  const client: Pick<SQLiteDatabase, 'prepareSync'> = {
    prepareSync: (source) => {
      const statement = connection.prepareSync(source);
      // Finalizing a failed statement throws its error a second time.
      ignoreRejection(Promise.resolve().then(() => statement.finalizeSync()));
      return statement;
    },
  };
  return drizzle(client as SQLiteDatabase);
}
