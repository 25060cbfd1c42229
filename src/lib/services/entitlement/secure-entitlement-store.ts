import * as SecureStore from 'expo-secure-store';

import type { Entitlement } from '@/lib/domain/entities';

import type { EntitlementStore } from './entitlement-store';

const STORAGE_KEY = 'entitlement';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureEntitlementStore: EntitlementStore = {
  read: () => JSON.parse(SecureStore.getItem(STORAGE_KEY, OPTIONS) ?? 'null') as Entitlement | null,
  write: (entitlement) => SecureStore.setItem(STORAGE_KEY, JSON.stringify(entitlement), OPTIONS),
};
