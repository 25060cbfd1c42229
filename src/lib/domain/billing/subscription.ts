import type { Entitlement, PlanId } from '@/lib/domain/entities';

export type StoreId = 'appStore' | 'googlePlay';

export interface Plan {
  id: PlanId;
  /** The store's localized price string. It is the only price that the app displays. */
  displayPrice: string;
  /** The same price in currency units, used only to compare the plans. */
  price: number;
}

/** The fields of the entitlement that the store decides. */
export type StoreEntitlement = Pick<Entitlement, 'isPro' | 'plan' | 'expiresAt'>;

export const NO_SUBSCRIPTION: StoreEntitlement = { isPro: false, plan: null, expiresAt: null };

export type RefusalReason =
  'paymentDeclined' | 'notAllowed' | 'billingUnavailable' | 'productUnavailable' | 'unverified';

export type PurchaseResult =
  | { status: 'ok'; entitlement: StoreEntitlement }
  | { status: 'refused'; reason: RefusalReason }
  | { status: 'cancelled' | 'offline' | 'pending' };

/** A store request that produced no answer. */
export interface RequestFailure {
  status: 'offline' | 'timeout' | 'failed';
}

export type PlansResult = { status: 'ok'; plans: Plan[] } | RequestFailure;

export type BillingOutcome = PurchaseResult | RequestFailure | { status: 'nothingToRestore' };

/** Returns `entitlement` with each free try marked as used if either record has used it. */
export function mergeUsedTrials(entitlement: Entitlement, other: Entitlement | null): Entitlement {
  if (!other) return entitlement;
  return {
    ...entitlement,
    scenarioTrialUsed: entitlement.scenarioTrialUsed || other.scenarioTrialUsed,
    doctorPdfTrialUsed: entitlement.doctorPdfTrialUsed || other.doctorPdfTrialUsed,
  };
}

/** Returns the yearly plan's saving over 12 monthly payments, rounded down, or 0 without one. */
export function getYearlySavingPercent(plans: readonly Plan[]): number {
  const monthly = plans.find(({ id }) => id === 'monthly');
  const yearly = plans.find(({ id }) => id === 'yearly');
  if (!monthly || !yearly) return 0;
  return Math.max(0, Math.floor(100 - (100 * yearly.price) / (12 * monthly.price)));
}
