import { PRO_FEATURES } from '@/lib/content/taxonomy';
import { canUseFeature } from '@/lib/domain/access';
import { mergeUsedTrials, type StoreEntitlement } from '@/lib/domain/billing/subscription';
import type { Entitlement } from '@/lib/domain/entities';
import {
  tryReadEntitlement,
  tryWriteEntitlement,
} from '@/lib/services/entitlement/entitlement-store';
import { refreshAppState, runCommand, type Runtime, setErrorMessage } from '@/lib/state/runtime';

const SUBSCRIPTION_SAVE_ERROR_MESSAGE =
  'Your subscription is active, but we couldn’t save it on this phone. If Pro is locked, use Restore purchases in Settings. You won’t pay twice.';

export function saveEntitlement(runtime: Runtime, entitlementChanges: Partial<Entitlement>): void {
  runCommand(runtime, () => undefined, { entitlementChanges });
}

/** Updates the in-memory record, and recomputes only if that changes what the user may use. */
function setEntitlementState(runtime: Runtime, entitlement: Entitlement): void {
  const { access } = runtime.store.getState();
  const now = runtime.services.clock.getNow();
  runtime.store.setState({ entitlement });
  if (PRO_FEATURES.some((feature) => canUseFeature(feature, entitlement, now) !== access[feature]))
    refreshAppState(runtime);
}

/**
 * Records an answer of the store. A payment cannot be rolled back, so the cache and the state are
 * updated independently, and a new subscriber is told if either update fails.
 */
export function applyStoreEntitlement(runtime: Runtime, storeEntitlement: StoreEntitlement): void {
  const { clock, entitlementStore } = runtime.services;
  const { entitlement: previous, isPro: wasPro } = runtime.store.getState();
  const entitlement = {
    ...previous,
    ...storeEntitlement,
    lastVerifiedAt: clock.getNow().getTime(),
  };

  let isSaved = tryWriteEntitlement(entitlementStore, entitlement);
  try {
    setEntitlementState(runtime, entitlement);
  } catch {
    isSaved = false;
  }
  if (!isSaved && entitlement.isPro && !wasPro)
    setErrorMessage(runtime, SUBSCRIPTION_SAVE_ERROR_MESSAGE);
}

/** Recovers the subscription and the used free tries when the cache was unreadable at launch. */
function reloadCachedEntitlement(runtime: Runtime): void {
  const { entitlement } = runtime.store.getState();
  const cached = tryReadEntitlement(runtime.services.entitlementStore);
  if (!cached) return;
  const isVerified = entitlement.lastVerifiedAt !== null;
  setEntitlementState(runtime, isVerified ? mergeUsedTrials(entitlement, cached) : cached);
}

/** Asks the store for the subscription. Offline, or if the query rejects, the cache stays valid. */
export async function verifyEntitlement(runtime: Runtime): Promise<void> {
  const { billing, isOffline } = runtime.services;
  const getExpiryTime = (): number => runtime.store.getState().entitlement.expiresAt ?? 0;
  reloadCachedEntitlement(runtime);
  if (await isOffline()) return;

  const expiryTimeAtRequest = getExpiryTime();
  const storeEntitlement = await billing.getEntitlement();
  // A purchase or renewal recorded during the query is newer than an answer that would shorten it.
  const isStale = getExpiryTime() > Math.max(expiryTimeAtRequest, storeEntitlement.expiresAt ?? 0);
  if (!isStale) applyStoreEntitlement(runtime, storeEntitlement);
}
