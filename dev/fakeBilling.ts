import { addMonths } from 'date-fns/addMonths';

import {
  NO_SUBSCRIPTION,
  type Plan,
  type PurchaseResult,
  type StoreEntitlement,
} from '@/lib/domain/billing/subscription';
import type { PlanId } from '@/lib/domain/entities';
import type { BillingService } from '@/lib/services/billing/billing-service';
import type { Services } from '@/lib/services/services';

import { createPendingPromise, type ModalFake } from './fake-modes';

const MODES = [
  'succeed',
  'cancel',
  'offline',
  'refuse',
  'delay',
  'pending',
  'expire',
  'fail',
  'hang',
] as const;
type Mode = (typeof MODES)[number];

const PLANS: Plan[] = [
  { id: 'monthly', displayPrice: '$4.99', price: 4.99 },
  { id: 'yearly', displayPrice: '$39.99', price: 39.99 },
];

/** Longer than BILLING_TIMEOUT_MS, so that a purchase in "delay" mode succeeds after the timeout. */
const PURCHASE_DELAY_MS = 30_000;

/** An in-memory store. docs/subscriptions.md describes its modes. Subscriptions never renew. */
export interface FakeBilling extends BillingService, ModalFake<Mode> {
  /** While it is null, the store reports the cached entitlement, which survives a reload. */
  subscription: StoreEntitlement | null;
}

export function createSubscription(plan: PlanId, startTime: Date): StoreEntitlement {
  const monthCount = plan === 'yearly' ? 12 : 1;
  return { isPro: true, plan, expiresAt: addMonths(startTime, monthCount).getTime() };
}

export function createFakeBilling({
  clock,
  entitlementStore,
}: Pick<Services, 'clock' | 'entitlementStore'>): FakeBilling {
  const listeners = new Set<() => void>();
  let mode: Mode = 'succeed';
  let pendingPlanId: PlanId | null = null;

  function emitUpdate(): void {
    for (const listener of listeners) listener();
  }

  function startSubscription(planId: PlanId): StoreEntitlement {
    pendingPlanId = null;
    fake.subscription = createSubscription(planId, clock.getNow());
    return fake.subscription;
  }

  async function connectToStore(): Promise<void> {
    if (mode === 'hang') await createPendingPromise();
    if (mode === 'fail' || mode === 'offline') throw new Error(`billing mode is ${mode}`);
  }

  async function getEntitlement(): Promise<StoreEntitlement> {
    await connectToStore();
    const { isPro, plan, expiresAt } =
      fake.subscription ?? entitlementStore.read() ?? NO_SUBSCRIPTION;
    const isActive = mode !== 'expire' && (expiresAt ?? 0) > clock.getNow().getTime();
    return isActive ? { isPro, plan, expiresAt } : NO_SUBSCRIPTION;
  }

  async function purchasePlan(planId: PlanId): Promise<PurchaseResult> {
    if (mode === 'offline') return { status: 'offline' };
    await connectToStore();
    if (mode === 'cancel') return { status: 'cancelled' };
    if (mode === 'refuse') return { status: 'refused', reason: 'paymentDeclined' };
    if (mode === 'pending') {
      pendingPlanId = planId;
      return { status: 'pending' };
    }
    if (mode === 'delay') await new Promise((resolve) => setTimeout(resolve, PURCHASE_DELAY_MS));
    return { status: 'ok', entitlement: startSubscription(planId) };
  }

  const fake: FakeBilling = {
    modes: MODES,
    get mode() {
      return mode;
    },
    /** "succeed" approves a pending purchase and "expire" ends the subscription, with an update. */
    set mode(nextMode) {
      mode = nextMode;
      if (mode === 'expire') emitUpdate();
      if (mode === 'succeed' && pendingPlanId) {
        startSubscription(pendingPlanId);
        emitUpdate();
      }
    },
    subscription: null,
    storeId: 'appStore',
    getPlans: () => connectToStore().then(() => PLANS),
    purchase: purchasePlan,
    restore: getEntitlement,
    getEntitlement,
    openSubscriptionSettings: connectToStore,
    subscribeToUpdates: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
  return fake;
}
