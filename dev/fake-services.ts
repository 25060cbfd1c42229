import type { Entitlement } from '@/lib/domain/entities';
import type { EntitlementStore } from '@/lib/services/entitlement/entitlement-store';
import type { Services } from '@/lib/services/services';
import { createFakeExplainer, type FakeExplainer } from '@test/fakeExplainer';
import { createFakeHealthSource, type FakeHealthSource } from '@test/fakeHealthSource';

import { createFakeClock, type FakeClock } from './fake-clock';
import { createFakeFiles, type FakeFiles } from './fake-files';
import type { ModalFake } from './fake-modes';
import { createFakeStorage, type FakeStorage } from './fake-storage';
import { createFakeWidgets, type FakeWidgets } from './fake-widgets';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { createFakeReminders, type FakeReminders } from './fakeReminders';

/** The stand-ins that the dev entry and the tests share. */
export interface SharedFakes extends Pick<Services, 'entitlementStore' | 'isOffline'> {
  billing: FakeBilling;
  clock: FakeClock;
  explainer: FakeExplainer;
  files: FakeFiles;
  health: FakeHealthSource;
  network: ModalFake<'online' | 'offline'>;
  reminders: FakeReminders;
  storage: FakeStorage;
  widgets: FakeWidgets;
}

export type FakeServices = Services & SharedFakes;

function createFakeEntitlementStore(): EntitlementStore {
  let storedEntitlement: Entitlement | null = null;
  return {
    read: () => storedEntitlement,
    write: (entitlement) => {
      storedEntitlement = entitlement;
    },
  };
}

export function createSharedFakes(): SharedFakes {
  const clock = createFakeClock();
  const entitlementStore = createFakeEntitlementStore();
  const network: SharedFakes['network'] = { modes: ['online', 'offline'], mode: 'online' };

  return {
    billing: createFakeBilling({ clock, entitlementStore }),
    clock,
    entitlementStore,
    explainer: createFakeExplainer(),
    files: createFakeFiles(),
    health: createFakeHealthSource(),
    isOffline: () => Promise.resolve(network.mode === 'offline'),
    network,
    reminders: createFakeReminders(),
    storage: createFakeStorage(),
    widgets: createFakeWidgets(),
  };
}
