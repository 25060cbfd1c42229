import type {
  Plan,
  PurchaseResult,
  StoreEntitlement,
  StoreId,
} from '@/lib/domain/billing/subscription';
import type { PlanId } from '@/lib/domain/entities';

export const BILLING_TIMEOUT_MS = 15_000;

/** The platform's store. Any promise may reject or never settle. */
export interface BillingService {
  storeId: StoreId;
  /** Resolves with at least one plan. */
  getPlans: () => Promise<Plan[]>;
  /** Shows the store's payment sheet and settles when it closes. */
  purchase: (planId: PlanId) => Promise<PurchaseResult>;
  /** May prompt for the store's sign-in, so call it only from a button. */
  restore: () => Promise<StoreEntitlement>;
  /** Rejects when the store gives no definite answer. */
  getEntitlement: () => Promise<StoreEntitlement>;
  openSubscriptionSettings: () => Promise<void>;
  /** Calls `listener` on a renewal, a refund or a late approval. Returns the unsubscriber. */
  subscribeToUpdates: (listener: () => void) => () => void;
}
