import * as SecureStore from 'expo-secure-store';

import { mergeUsedTrials } from '@/lib/domain/billing/subscription';
import type { Entitlement } from '@/lib/domain/entities';

import type { EntitlementStore } from './entitlement-store';

const STORAGE_KEY = 'entitlement';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The app's latest read succeeded, so it knows which free tries are used. */
let hasReadRecord = false;

function readEntitlement(): Entitlement | null {
  const json = SecureStore.getItem(STORAGE_KEY, OPTIONS);
  try {
    return JSON.parse(json ?? 'null') as Entitlement | null;
  } catch {
    // A corrupt record counts as missing, so that the next write can replace it.
    return null;
  }
}

/** Merges with an unread record, so that a failed read at launch cannot reset a used free try. */
function writeEntitlement(entitlement: Entitlement): void {
  const merged = hasReadRecord ? entitlement : mergeUsedTrials(entitlement, readEntitlement());
  SecureStore.setItem(STORAGE_KEY, JSON.stringify(merged), OPTIONS);
}

export const secureEntitlementStore: EntitlementStore = {
  read: () => {
    hasReadRecord = false;
    const entitlement = readEntitlement();
    hasReadRecord = true;
    return entitlement;
  },
  write: writeEntitlement,
};
