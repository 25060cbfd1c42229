import { loadPlans, purchasePlan, restorePurchases } from '@/lib/state/commands/billing';
import { createPendingPromise } from '@dev/fake-modes';
import { createSubscription } from '@dev/fakeBilling';
import { NOW } from '@test/builders';
import { createAssessedUser, createUser, getActionKeys } from '@test/test-runtime';

describe('loadPlans', () => {
  it.each([
    ['fail', 'failed'],
    ['hang', 'timeout'],
  ] as const)('in %s mode returns status %s', async (mode, status) => {
    const runtime = await createUser();
    runtime.services.billing.mode = mode;

    const result = loadPlans(runtime);
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await result).toEqual({ status });
  });
});

describe('purchasePlan', () => {
  it('plans three actions as soon as it succeeds', async () => {
    const runtime = await createAssessedUser();

    await purchasePlan(runtime, 'monthly');

    expect(getActionKeys(runtime)).toHaveLength(3);
  });

  it.each(['cancel', 'offline', 'refuse', 'pending'] as const)(
    'stores nothing in %s mode',
    async (mode) => {
      const runtime = await createUser();
      runtime.services.billing.mode = mode;

      await purchasePlan(runtime, 'monthly');

      expect(runtime.services.entitlementStore.read()).toBeNull();
    },
  );

  it('does not call the store while offline', async () => {
    const runtime = await createUser();
    runtime.services.network.mode = 'offline';
    const purchase = jest.spyOn(runtime.services.billing, 'purchase');

    await purchasePlan(runtime, 'monthly');

    expect(purchase).not.toHaveBeenCalled();
  });

  it('starts one purchase for concurrent calls', async () => {
    const runtime = await createUser();
    const purchase = jest.spyOn(runtime.services.billing, 'purchase');

    await Promise.all([purchasePlan(runtime, 'monthly'), purchasePlan(runtime, 'yearly')]);

    expect(purchase.mock.calls).toEqual([['monthly']]);
  });

  it('starts a new purchase after the previous one rejects', async () => {
    const runtime = await createUser();
    jest
      .spyOn(runtime.services.billing, 'purchase')
      .mockRejectedValueOnce(new Error('store error'));
    await purchasePlan(runtime, 'monthly').catch(() => {});

    expect(await purchasePlan(runtime, 'monthly')).toMatchObject({ status: 'ok' });
  });

  it('finds on retry a payment that the store took without answering', async () => {
    const runtime = await createUser();
    runtime.services.billing.purchase = createPendingPromise;
    void purchasePlan(runtime, 'monthly');
    runtime.services.billing.subscription = createSubscription('monthly', NOW);

    void purchasePlan(runtime, 'monthly');
    await jest.advanceTimersByTimeAsync(0);

    expect(runtime.store.getState().isPro).toBe(true);
  });
});

describe('purchasePlan when saving fails', () => {
  beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation(() => {}));
  afterEach(() => jest.mocked(console.warn).mockRestore());

  async function purchaseWithFailedCacheWrite() {
    const runtime = await createUser();
    runtime.services.entitlementStore.write = () => {
      throw new Error('keychain is locked');
    };
    await purchasePlan(runtime, 'monthly');
    return runtime.store.getState();
  }

  it('unlocks although the cache cannot be written', async () => {
    expect((await purchaseWithFailedCacheWrite()).isPro).toBe(true);
  });

  it('shows a message when the cache cannot be written', async () => {
    expect((await purchaseWithFailedCacheWrite()).errorMessage).toMatch(/subscription is active/);
  });

  it('shows a message when the recompute fails', async () => {
    const runtime = await createUser();
    runtime.services.storage.mode = 'failToSave';

    await purchasePlan(runtime, 'monthly');

    expect(runtime.store.getState().errorMessage).toMatch(/subscription is active/);
  });
});

describe('restorePurchases', () => {
  it('unlocks a subscription that the store has', async () => {
    const runtime = await createUser();
    runtime.services.billing.subscription = createSubscription('yearly', NOW);

    await restorePurchases(runtime);

    expect(runtime.store.getState().isPro).toBe(true);
  });

  it('returns status offline without a connection', async () => {
    const runtime = await createUser();
    runtime.services.network.mode = 'offline';

    expect(await restorePurchases(runtime)).toEqual({ status: 'offline' });
  });
});
