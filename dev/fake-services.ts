import type { Entitlement } from '@/lib/domain/entities';
import type { Services } from '@/lib/services/services';
import { createFakeHealthSource, type FakeHealthSource } from '@test/fakeHealthSource';

import { createFakeClock, type FakeClock } from './fake-clock';
import type { ModalFake } from './fake-modes';
import { createFakeStorage, type FakeStorage } from './fake-storage';

/** The stand-ins that the dev entry and the tests share. */
export interface SharedFakes extends Pick<Services, 'entitlementStore' | 'isOffline'> {
  clock: FakeClock;
  network: ModalFake<'online' | 'offline'>;
  storage: FakeStorage;
  health: FakeHealthSource;
}

export type FakeServices = Services & SharedFakes;

export function createSharedFakes(): SharedFakes {
  const clock = createFakeClock();
  const network: SharedFakes['network'] = { modes: ['online', 'offline'], mode: 'online' };
  let storedEntitlement: Entitlement | null = null;

  return {
    clock,
    network,
    storage: createFakeStorage(),
    isOffline: () => Promise.resolve(network.mode === 'offline'),
    entitlementStore: {
      read: () => storedEntitlement,
      write: (entitlement) => {
        storedEntitlement = entitlement;
      },
    },
    health: createFakeHealthSource(),
  };
}
