import { addDays } from 'date-fns/addDays';
import { Platform } from 'react-native';

import {
  NO_SUBSCRIPTION,
  type Plan,
  type PurchaseResult,
  type StoreEntitlement,
} from '@/lib/domain/billing/subscription';
import { PLAN_IDS, type PlanId } from '@/lib/domain/entities';
import { ignoreRejection } from '@/lib/services/ignore-rejection';
import { billingModule, type NativePurchase } from '@modules/spryway-billing';

import type { BillingService } from './billing-service';

/** A Play purchase names its product but not its base plan, so each plan is its own product. */
const PRODUCT_IDS: Record<PlanId, string> = {
  monthly: 'spryway_pro_monthly',
  yearly: 'spryway_pro_yearly',
};

/** Play reports no expiry date, so each verification is valid for this many days. */
const PLAY_VALIDITY_DAYS = 7;

function getExpiryTime({ expiresAt, gracePeriodExpiresAt = 0 }: NativePurchase, now: Date): number {
  if (expiresAt === undefined) return addDays(now, PLAY_VALIDITY_DAYS).getTime();
  return Math.max(expiresAt, gracePeriodExpiresAt);
}

/** Returns the active subscription in `purchases` that lasts longest. */
function findSubscription(purchases: NativePurchase[]): StoreEntitlement | undefined {
  const now = new Date();
  return purchases
    .filter(({ state }) => state === 'purchased')
    .map((purchase) => ({
      isPro: true,
      plan: PLAN_IDS.find((planId) => PRODUCT_IDS[planId] === purchase.productId) ?? null,
      expiresAt: getExpiryTime(purchase, now),
    }))
    .filter(({ plan, expiresAt }) => plan !== null && expiresAt > now.getTime())
    .sort((a, b) => b.expiresAt - a.expiresAt)[0];
}

/** Play refunds a purchase that stays unacknowledged for 3 days. Each query retries a failure. */
function acknowledgePurchases(purchases: NativePurchase[]): void {
  for (const { state, unacknowledgedToken } of purchases) {
    if (state === 'purchased' && unacknowledgedToken)
      ignoreRejection(billingModule.acknowledgePurchase(unacknowledgedToken));
  }
}

function completePurchase(purchases: NativePurchase[]): PurchaseResult {
  acknowledgePurchases(purchases);
  const entitlement = findSubscription(purchases);
  if (entitlement) return { status: 'ok', entitlement };

  const states = purchases.map(({ state }) => state);
  if (states.includes('pending')) return { status: 'pending' };
  if (states.includes('suspended')) return { status: 'refused', reason: 'paymentDeclined' };
  return { status: 'refused', reason: 'unverified' };
}

async function purchasePlan(planId: PlanId): Promise<PurchaseResult> {
  // Play has no subscription groups, so it would bill a second plan alongside an existing one.
  const existingPurchases = Platform.OS === 'android' ? await billingModule.getPurchases() : [];
  if (existingPurchases.length > 0) return completePurchase(existingPurchases);

  const { code, purchases } = await billingModule.purchase(PRODUCT_IDS[planId]);
  switch (code) {
    case 'completed':
      return completePurchase(purchases);
    case 'alreadyOwned':
      return completePurchase(await billingModule.getPurchases());
    case 'pending':
    case 'cancelled':
      return { status: code };
    case 'networkError':
      return { status: 'offline' };
    default:
      return { status: 'refused', reason: code };
  }
}

async function getPlans(): Promise<Plan[]> {
  const productIds = Object.values(PRODUCT_IDS);
  const products = await billingModule.getProducts(productIds);
  const plans = PLAN_IDS.flatMap((id) => {
    const product = products.find(({ productId }) => productId === PRODUCT_IDS[id]);
    return product ? [{ id, displayPrice: product.displayPrice, price: product.price }] : [];
  });
  if (plans.length === 0)
    throw new Error(`The store returned no product for productIds ${productIds.join(', ')}`);
  return plans;
}

async function getEntitlement(): Promise<StoreEntitlement> {
  const purchases = await billingModule.getPurchases();
  acknowledgePurchases(purchases);
  const subscription = findSubscription(purchases);
  if (!subscription && purchases.some(({ state }) => state === 'unverified'))
    throw new Error('The store returned a transaction that failed signature verification');
  return subscription ?? NO_SUBSCRIPTION;
}

export const nativeBillingService: BillingService = {
  storeId: Platform.OS === 'ios' ? 'appStore' : 'googlePlay',
  getPlans,
  getEntitlement,
  purchase: purchasePlan,
  restore: async () => {
    if (Platform.OS === 'ios') await billingModule.syncPurchases();
    return getEntitlement();
  },
  openSubscriptionSettings: () => billingModule.openSubscriptionSettings(),
  subscribeToUpdates: (listener) => {
    const subscription = billingModule.addListener('onPurchasesChanged', listener);
    return () => subscription.remove();
  },
};
