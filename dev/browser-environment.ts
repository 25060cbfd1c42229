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
import { FakeTimePicker } from './fake-time-picker';
import { SAMPLE_KEYS } from './samples/sample-users';

const STORAGE_KEY = 'spryway-preview';

interface StoredPreview {
  databaseBytes: Uint8Array;
  entitlement: Entitlement | null;
  clockOffsetMs: number;
  modes: Record<string, string>;
}

/** Returns the URL options of docs/development.md, and removes those that must not apply again on reload. */
function consumeUrlOptions(): Partial<Record<string, string>> {
  const url = new URL(window.location.href);
  const options = Object.fromEntries(url.searchParams);
  for (const name of ['sample', 'now']) url.searchParams.delete(name);
  window.history.replaceState(null, '', url);
  return options;
}

/** Runs SQLite as WebAssembly, and keeps the database and the fakes' state in IndexedDB. */
export async function createBrowserEnvironment(fakes: SharedFakes): Promise<DevEnvironment> {
  const { sample, now, fontScale = 1, screenshot, snapshot, ...modes } = consumeUrlOptions();
  const storageKey = snapshot ? `${STORAGE_KEY}:${snapshot}` : STORAGE_KEY;
  const [sqlJs, stored] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUrl }),
    get<StoredPreview>(storageKey),
  ]);
  const client = new sqlJs.Database(stored?.databaseBytes);
  const database = drizzle(client);
  document.getElementById('root')?.setAttribute('role', 'main');
  if (stored) {
    fakes.clock.offsetMs = stored.clockOffsetMs;
    setFakeModes(fakes, stored.modes);
    if (stored.entitlement) fakes.entitlementStore.write(stored.entitlement);
  }

  setFakeModes(fakes, modes);
  if (now) fakes.clock.setNow(new Date(now));
  emulateFontScale(Number(fontScale));
  if (screenshot) emulateSafeAreaInsets();

  return {
    sampleKey: isOneOf(SAMPLE_KEYS, sample) ? sample : undefined,
    showsMenu: !screenshot,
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
      // A snapshot is written once, when its sample is loaded.
      if (snapshot && !sample) return Promise.resolve();
      const databaseBytes = client.export();
      // export() reopens the connection, which resets its pragmas.
      initializeDatabase(database);
      const preview: StoredPreview = {
        databaseBytes,
        entitlement: fakes.entitlementStore.read(),
        clockOffsetMs: fakes.clock.offsetMs,
        modes: getFakeModes(fakes),
      };
      return set(storageKey, preview);
    },
  };
}
