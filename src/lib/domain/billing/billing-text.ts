import type { Entitlement, PlanId } from '@/lib/domain/entities';
import { capitalizeText, formatDate } from '@/lib/domain/format';

import type { BillingOutcome, Plan, RefusalReason, RequestFailure, StoreId } from './subscription';

export interface BillingMessage {
  title: string;
  message: string;
}

export const STORE_NAMES: Record<StoreId, string> = {
  appStore: 'the App Store',
  googlePlay: 'Google Play',
};

export const PLAN_LABELS: Record<PlanId, string> = {
  monthly: 'Monthly plan',
  yearly: 'Yearly plan',
};

const PLAN_PERIODS: Record<PlanId, string> = { monthly: 'month', yearly: 'year' };

const OFFLINE_MESSAGE: BillingMessage = {
  title: 'You are offline',
  message: 'Connect to the internet, then try again.',
};

/** Formats the store's price string with its period: "$4.99 a month". */
export function formatPlanPrice({ id, displayPrice }: Plan): string {
  return `${displayPrice} a ${PLAN_PERIODS[id]}`;
}

function getRefusalMessage(reason: RefusalReason, storeName: string): BillingMessage {
  const messages: Record<RefusalReason, BillingMessage> = {
    paymentDeclined: {
      title: 'Your payment was declined',
      message: `Check your payment method in ${storeName}, then try again.`,
    },
    notAllowed: {
      title: 'Purchases are turned off',
      message: 'Allow in-app purchases in your phone’s settings, then try again.',
    },
    billingUnavailable: {
      title: 'The payment didn’t go through',
      message: `Check your sign-in and payment method in ${storeName}.`,
    },
    productUnavailable: {
      title: 'This plan isn’t available',
      message: `${capitalizeText(storeName)} doesn’t offer it for your account right now.`,
    },
    unverified: {
      title: 'We couldn’t confirm the purchase',
      message: 'If you were charged, choose Restore purchases.',
    },
  };
  return messages[reason];
}

/** Returns null for a success or a cancellation, which need no explanation. */
export function getOutcomeMessage(
  outcome: BillingOutcome,
  storeId: StoreId,
): BillingMessage | null {
  const storeName = STORE_NAMES[storeId];
  switch (outcome.status) {
    case 'ok':
    case 'cancelled':
      return null;
    case 'offline':
      return OFFLINE_MESSAGE;
    case 'refused':
      return getRefusalMessage(outcome.reason, storeName);
    case 'timeout':
      return {
        title: 'This is taking a while',
        message:
          'Pro unlocks as soon as the store confirms it. Trying again won’t charge you twice.',
      };
    case 'failed':
      return {
        title: 'That didn’t go through',
        message: `${capitalizeText(storeName)} didn’t finish the request. Please try again.`,
      };
    case 'pending':
      return {
        title: 'Waiting for approval',
        message: `Pro unlocks by itself once ${storeName} confirms the payment. You can close this page.`,
      };
    case 'nothingToRestore':
      return {
        title: 'No subscription found',
        message: `Check that ${storeName} is using the account you subscribed with.`,
      };
  }
}

export function getPlansFailureMessage(
  { status }: RequestFailure,
  storeId: StoreId,
): BillingMessage {
  if (status === 'offline') return OFFLINE_MESSAGE;
  const problem = status === 'timeout' ? 'is taking too long to answer' : 'couldn’t be reached';
  return {
    title: 'We couldn’t load the prices',
    message: `${capitalizeText(STORE_NAMES[storeId])} ${problem}. Please try again.`,
  };
}

/** Describes the user's plan. `isActive` is false for a cached subscription past its `expiresAt`. */
export function getSubscriptionSummary(
  { isPro, plan, expiresAt }: Entitlement,
  isActive: boolean,
  storeId: StoreId,
): BillingMessage {
  if (!isPro || plan === null || expiresAt === null)
    return { title: 'Free plan', message: 'Your goals, your checks and one action each week.' };
  if (!isActive) {
    return {
      title: 'We need to check your plan',
      message: 'If you still subscribe, connect to the internet and choose Restore purchases.',
    };
  }
  // On Google Play, expiresAt is derived from the last verification and is not a renewal date.
  const message =
    storeId === 'appStore'
      ? `Active through ${formatDate(expiresAt, 'monthDayYear')}.`
      : 'Google Play shows your next billing date.';
  return { title: `Spryway Pro, ${plan}`, message };
}
