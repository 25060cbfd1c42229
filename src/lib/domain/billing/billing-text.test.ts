import { FREE_ENTITLEMENT } from '@/lib/domain/access';
import type { Entitlement } from '@/lib/domain/entities';

import { getOutcomeMessage, getSubscriptionSummary } from './billing-text';

describe('getSubscriptionSummary', () => {
  const expiresAt = new Date(2027, 0, 21, 12).getTime();
  const entitlement: Entitlement = { ...FREE_ENTITLEMENT, isPro: true, plan: 'monthly', expiresAt };

  it('shows the App Store’s expiry date', () => {
    expect(getSubscriptionSummary(entitlement, true, 'appStore').message).toBe(
      'Active through January 21, 2027.',
    );
  });

  it('omits the derived expiry date on Google Play', () => {
    expect(getSubscriptionSummary(entitlement, true, 'googlePlay').message).toBe(
      'Google Play shows your next billing date.',
    );
  });

  it('asks for a verification when the cached subscription has expired', () => {
    expect(getSubscriptionSummary(entitlement, false, 'googlePlay').title).toBe(
      'We need to check your plan',
    );
  });
});

describe('getOutcomeMessage', () => {
  it('names the user’s store in a refusal', () => {
    expect(
      getOutcomeMessage({ status: 'refused', reason: 'paymentDeclined' }, 'googlePlay'),
    ).toEqual({
      title: 'Your payment was declined',
      message: 'Check your payment method in Google Play, then try again.',
    });
  });
});
