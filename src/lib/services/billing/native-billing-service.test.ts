import { Platform } from 'react-native';

import { billingModule, type NativePurchase } from '@modules/spryway-billing';

import { nativeBillingService as billing } from './native-billing-service';

jest.mock('@modules/spryway-billing', () => ({
  billingModule: {
    getProducts: jest.fn(),
    purchase: jest.fn(),
    getPurchases: jest.fn(),
    syncPurchases: jest.fn(async () => {}),
    acknowledgePurchase: jest.fn(async () => {}),
    addListener: jest.fn(),
  },
}));

const nativeModule = jest.mocked(billingModule);
const PAST = Date.parse('2027-01-10T12:00:00Z');
const FUTURE = Date.parse('2027-02-14T12:00:00Z');

function buildPurchase(overrides: Partial<NativePurchase> = {}): NativePurchase {
  return { productId: 'spryway_pro_monthly', state: 'purchased', ...overrides };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: Date.parse('2027-01-14T12:00:00Z') });
  nativeModule.getPurchases.mockResolvedValue([]);
});

describe('getPlans', () => {
  it('returns the store’s price strings with the monthly plan first', async () => {
    nativeModule.getProducts.mockResolvedValue([
      { productId: 'spryway_pro_yearly', displayPrice: '44,99 €', price: 44.99 },
      { productId: 'spryway_pro_monthly', displayPrice: '5,99 €', price: 5.99 },
    ]);

    expect(await billing.getPlans()).toEqual([
      { id: 'monthly', displayPrice: '5,99 €', price: 5.99 },
      { id: 'yearly', displayPrice: '44,99 €', price: 44.99 },
    ]);
  });

  it('rejects when the store has no product', async () => {
    nativeModule.getProducts.mockResolvedValue([]);

    await expect(billing.getPlans()).rejects.toThrow('no product');
  });
});

describe('getEntitlement', () => {
  it.each([
    ['the store’s expiry date', { expiresAt: FUTURE }, FUTURE],
    ['the end of a grace period', { expiresAt: PAST, gracePeriodExpiresAt: FUTURE }, FUTURE],
    ['7 days from now without an expiry date', {}, Date.parse('2027-01-21T12:00:00Z')],
  ])('sets expiresAt to %s', async (_, overrides, expiresAt) => {
    nativeModule.getPurchases.mockResolvedValue([buildPurchase(overrides)]);

    expect(await billing.getEntitlement()).toEqual({ isPro: true, plan: 'monthly', expiresAt });
  });

  it.each<Partial<NativePurchase>>([
    { state: 'pending' },
    { state: 'suspended' },
    { state: 'revoked', expiresAt: FUTURE },
    { state: 'upgraded', expiresAt: FUTURE },
    { expiresAt: PAST },
    { productId: 'other_product' },
  ])('does not grant %j', async (overrides) => {
    nativeModule.getPurchases.mockResolvedValue([buildPurchase(overrides)]);

    expect(await billing.getEntitlement()).toEqual({ isPro: false, plan: null, expiresAt: null });
  });

  it('returns the subscription that lasts longest', async () => {
    nativeModule.getPurchases.mockResolvedValue([
      buildPurchase({ expiresAt: FUTURE }),
      buildPurchase({ productId: 'spryway_pro_yearly', expiresAt: FUTURE + 1 }),
    ]);

    expect((await billing.getEntitlement()).plan).toBe('yearly');
  });

  it('rejects when the only transaction is unverified', async () => {
    nativeModule.getPurchases.mockResolvedValue([buildPurchase({ state: 'unverified' })]);

    await expect(billing.getEntitlement()).rejects.toThrow('signature verification');
  });

  it('acknowledges only purchased items that are unacknowledged', async () => {
    nativeModule.getPurchases.mockResolvedValue([
      buildPurchase({ unacknowledgedToken: 'purchased-token' }),
      buildPurchase({ unacknowledgedToken: 'pending-token', state: 'pending' }),
      buildPurchase({ unacknowledgedToken: null }),
    ]);

    await billing.getEntitlement();

    expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([['purchased-token']]);
  });

  it('grants a purchase whose acknowledgement fails', async () => {
    nativeModule.getPurchases.mockResolvedValue([buildPurchase({ unacknowledgedToken: 'token' })]);
    nativeModule.acknowledgePurchase.mockRejectedValueOnce(new Error('network error'));

    expect((await billing.getEntitlement()).isPro).toBe(true);
  });

  it('does not prompt for a sign-in', async () => {
    await billing.getEntitlement();

    expect(nativeModule.syncPurchases).not.toHaveBeenCalled();
  });
});

describe('purchase', () => {
  it('requests the product of the plan', async () => {
    nativeModule.purchase.mockResolvedValue({ code: 'cancelled', purchases: [] });

    await billing.purchase('yearly');

    expect(nativeModule.purchase).toHaveBeenCalledWith('spryway_pro_yearly');
  });

  it.each([
    ['cancelled', { status: 'cancelled' }],
    ['pending', { status: 'pending' }],
    ['networkError', { status: 'offline' }],
    ['notAllowed', { status: 'refused', reason: 'notAllowed' }],
  ] as const)('maps code %s to %j', async (code, expected) => {
    nativeModule.purchase.mockResolvedValue({ code, purchases: [] });

    expect(await billing.purchase('monthly')).toEqual(expected);
  });

  it.each([
    ['purchased', { status: 'ok', entitlement: { isPro: true, plan: 'monthly' } }],
    ['pending', { status: 'pending' }],
    ['suspended', { status: 'refused', reason: 'paymentDeclined' }],
    ['unverified', { status: 'refused', reason: 'unverified' }],
  ] as const)('maps a completed purchase in state %s to %j', async (state, expected) => {
    const purchases = [buildPurchase({ state })];
    nativeModule.purchase.mockResolvedValue({ code: 'completed', purchases });

    expect(await billing.purchase('monthly')).toMatchObject(expected);
  });

  it('acknowledges a completed purchase', async () => {
    const purchases = [buildPurchase({ unacknowledgedToken: 'token' })];
    nativeModule.purchase.mockResolvedValue({ code: 'completed', purchases });

    await billing.purchase('monthly');

    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledWith('token');
  });

  it('opens the payment sheet for a second plan on iOS only', async () => {
    nativeModule.purchase.mockResolvedValue({ code: 'cancelled', purchases: [] });
    nativeModule.getPurchases.mockResolvedValue([buildPurchase()]);

    await billing.purchase('yearly');

    expect(nativeModule.purchase).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  });

  it('restores a subscription that is already owned', async () => {
    nativeModule.purchase.mockImplementation(async () => {
      nativeModule.getPurchases.mockResolvedValue([buildPurchase()]);
      return { code: 'alreadyOwned', purchases: [] };
    });

    expect((await billing.purchase('monthly')).status).toBe('ok');
  });
});

it('syncs with the store before a restore on iOS only', async () => {
  await billing.restore();

  expect(nativeModule.syncPurchases).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

it('subscribes to the module’s onPurchasesChanged event', () => {
  const listener = jest.fn();

  billing.subscribeToUpdates(listener);

  expect(nativeModule.addListener).toHaveBeenCalledWith('onPurchasesChanged', listener);
});
