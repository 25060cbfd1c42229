import { drizzle } from 'drizzle-orm/sql-js';
import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import { initializeDatabase } from '@/lib/db/database';
import { isOneOf } from '@/lib/domain/collections';
import type { Entitlement } from '@/lib/domain/entities';

import type { DevEnvironment } from './dev-services';
import { emulateFontScale, emulateSafeAreaInsets } from './emulate-device';
import { getFakeModes, setFakeModes } from './fake-modes';
import type { SharedFakes } from './fake-services';
import { SAMPLE_KEYS } from './samples/sample-users';
import { FakeTimePicker } from './fake-time-picker';

const STORAGE_KEY = 'spryway-preview';

interface StoredPreview {
  databaseBytes: Uint8Array;
  entitlement: Entitlement | null;
  clockOffsetMs: number;
  modes: Record<string, string>;
}

/** Applies the URL options of docs/development.md, and removes `sample` so that a reload keeps data. */
function applyUrlOptions(fakes: SharedFakes): Pick<DevEnvironment, 'sampleKey' | 'showsMenu'> {
  const url = new URL(window.location.href);
  const options = Object.fromEntries(url.searchParams);
  const { sample, now, fontScale, screenshot } = options;

  setFakeModes(fakes, options);
  if (now) fakes.clock.setNow(new Date(now));
  if (fontScale) emulateFontScale(Number(fontScale));
  if (screenshot) emulateSafeAreaInsets();
  url.searchParams.delete('sample');
  window.history.replaceState(null, '', url);
  return { sampleKey: isOneOf(SAMPLE_KEYS, sample) ? sample : undefined, showsMenu: !screenshot };
}

/** Runs SQLite as WebAssembly, and keeps the database and the fakes' state in IndexedDB. */
export async function createBrowserEnvironment(fakes: SharedFakes): Promise<DevEnvironment> {
  const [sqlJs, stored] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUrl }),
    get<StoredPreview>(STORAGE_KEY),
  ]);
  const client = new sqlJs.Database(stored?.databaseBytes);
  const database = drizzle(client);
  if (stored) {
    fakes.clock.offsetMs = stored.clockOffsetMs;
    setFakeModes(fakes, stored.modes);
    if (stored.entitlement) fakes.entitlementStore.write(stored.entitlement);
  }

  return {
    ...applyUrlOptions(fakes),
    services: {
      openDatabase: () => database,
      TimePicker: FakeTimePicker,
      screenReader: {
        isEnabled: () => Promise.resolve(false),
        announce: () => undefined,
        focus: () => undefined,
      },
    },
    persistState: () => {
      const databaseBytes = client.export();
      // export() reopens the connection, which resets its pragmas.
      initializeDatabase(database);
      const preview: StoredPreview = {
        databaseBytes,
        entitlement: fakes.entitlementStore.read(),
        clockOffsetMs: fakes.clock.offsetMs,
        modes: getFakeModes(fakes),
      };
      return set(STORAGE_KEY, preview);
    },
  };
}
