import type {
  BillingOutcome,
  PlansResult,
  PurchaseResult,
} from '@/lib/domain/billing/subscription';
import type { PlanId } from '@/lib/domain/entities';
import { BILLING_TIMEOUT_MS } from '@/lib/services/billing/billing-service';
import { ignoreRejection } from '@/lib/services/ignore-rejection';
import { applyTimeout, TimeoutError } from '@/lib/services/timeout';
import type { Runtime } from '@/lib/state/runtime';

import { applyStoreEntitlement, verifyEntitlement } from './entitlement';

/** The purchase that the store has not answered yet. It outlives the paywall that started it. */
const inFlightPurchases = new WeakMap<Runtime, Promise<PurchaseResult>>();

async function requestPlans({ services }: Runtime): Promise<PlansResult> {
  if (await services.isOffline()) return { status: 'offline' };
  return { status: 'ok', plans: await services.billing.getPlans() };
}

export async function loadPlans(runtime: Runtime): Promise<PlansResult> {
  try {
    return await applyTimeout(requestPlans(runtime), BILLING_TIMEOUT_MS);
  } catch (error) {
    return { status: error instanceof TimeoutError ? 'timeout' : 'failed' };
  }
}

async function requestPurchase(runtime: Runtime, planId: PlanId): Promise<PurchaseResult> {
  if (await runtime.services.isOffline()) return { status: 'offline' };
  const result = await runtime.services.billing.purchase(planId);
  if (result.status === 'ok') applyStoreEntitlement(runtime, result.entitlement);
  return result;
}

/**
 * Buys `planId`, with no timeout. While a purchase is in flight, a call returns that purchase and
 * verifies the entitlement, in case the store took the payment without answering.
 */
export function purchasePlan(runtime: Runtime, planId: PlanId): Promise<PurchaseResult> {
  const inFlightPurchase = inFlightPurchases.get(runtime);
  if (inFlightPurchase) {
    ignoreRejection(verifyEntitlement(runtime));
    return inFlightPurchase;
  }
  const purchase = requestPurchase(runtime, planId).finally(() =>
    inFlightPurchases.delete(runtime),
  );
  inFlightPurchases.set(runtime, purchase);
  return purchase;
}

/** Only ever grants. Revoking is left to `verifyEntitlement`, which detects a stale answer. */
export async function restorePurchases(runtime: Runtime): Promise<BillingOutcome> {
  if (await runtime.services.isOffline()) return { status: 'offline' };
  const entitlement = await runtime.services.billing.restore();
  if (!entitlement.isPro) return { status: 'nothingToRestore' };
  applyStoreEntitlement(runtime, entitlement);
  return { status: 'ok', entitlement };
}
