import type { Database } from '@/lib/db/database';

import type { ModalFake } from './fake-modes';

const MODES = ['work', 'failToOpen', 'failToSave'] as const;

export type FakeStorage = ModalFake<(typeof MODES)[number]>;

export function createFakeStorage(): FakeStorage {
  return { modes: MODES, mode: 'work' };
}

/** Wraps `openDatabase` so that opening, or each transaction after the startup load, can fail. */
export function injectStorageFaults(
  openDatabase: () => Database,
  storage: FakeStorage,
): () => Database {
  return () => {
    if (storage.mode === 'failToOpen') throw new Error('unable to open database file');
    const database = openDatabase();
    const faultyDatabase = Object.create(database) as Database;
    let transactionCount = 0;
    faultyDatabase.transaction = (callback) => {
      transactionCount += 1;
      if (storage.mode === 'failToSave' && transactionCount > 1)
        throw new Error('database or disk is full');
      return database.transaction(callback);
    };
    return faultyDatabase;
  };
}
