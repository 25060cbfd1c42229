import type { Entitlement } from '@/lib/domain/entities';

/** Holds the one entitlement record outside the database, so that it survives "Delete all data". */
export interface EntitlementStore {
  /** Returns null when nothing is stored. Throws when the storage cannot be read. */
  read: () => Entitlement | null;
  /** Throws when the record cannot be stored. */
  write: (entitlement: Entitlement) => void;
}

/** Returns null when nothing is stored or the storage cannot be read. */
export function tryReadEntitlement(entitlementStore: EntitlementStore): Entitlement | null {
  try {
    return entitlementStore.read();
  } catch {
    return null;
  }
}

/** Returns false when the write fails. Each later verification writes the record again. */
export function tryWriteEntitlement(store: EntitlementStore, entitlement: Entitlement): boolean {
  try {
    store.write(entitlement);
    return true;
  } catch {
    return false;
  }
}
