import type { Entitlement } from '@/lib/domain/entities';

/** Holds the one entitlement record outside the database, so that it survives "Delete all data". */
export interface EntitlementStore {
  /** Returns null when nothing is stored. Throws when the storage cannot be read. */
  read: () => Entitlement | null;
  write: (entitlement: Entitlement) => void;
}
