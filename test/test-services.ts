import { drizzle } from 'drizzle-orm/sql-js';
import { View } from 'react-native';
import initSqlJs from 'sql.js';

import { createSharedFakes } from '@dev/fake-services';
import { injectStorageFaults } from '@dev/fake-storage';
import { FakeTimePicker } from '@dev/fake-time-picker';

import { NOW } from './builders';

const sqlJsPromise = initSqlJs();

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;

/** Real SQLite in memory, the shared fakes, and Jest mocks for the device. The clock is at `NOW`. */
export async function createTestServices(databaseBytes?: Uint8Array) {
  const sqlite = new (await sqlJsPromise).Database(databaseBytes);
  jest.useFakeTimers({ now: NOW });

  const fakes = createSharedFakes();
  const appStateListeners = new Set<(isActive: boolean) => void>();
  /** Runs before each SQL statement. A test replaces it to count statements or to throw. */
  const sqlLogger = { logQuery: (_query: string) => {} };
  const idPrefix = databaseBytes ? 'reopened' : 'id';
  let idCount = 0;

  return {
    ...fakes,
    sqlite,
    sqlLogger,
    openDatabase: injectStorageFaults(() => drizzle(sqlite, { logger: sqlLogger }), fakes.storage),
    createId: () => `${idPrefix}-${++idCount}`,
    MagicTapView: View,
    TimePicker: FakeTimePicker,
    cues: { speak: jest.fn(), playTone: jest.fn(), stop: jest.fn() },
    getRegionCode: jest.fn((): string | null => 'US'),
    playHaptic: jest.fn(),
    setKeepAwake: jest.fn(),
    openUrl: jest.fn(async (_url: string) => {}),
    openAppSettings: jest.fn(async () => {}),
    screenReader: { isEnabled: jest.fn(async () => false), announce: jest.fn(), focus: jest.fn() },
    subscribeToAppState: (listener: (isActive: boolean) => void) => {
      appStateListeners.add(listener);
      return () => void appStateListeners.delete(listener);
    },
    emitAppState: (isActive: boolean) =>
      [...appStateListeners].forEach((listener) => listener(isActive)),
  };
}
