import { NO_SUBSCRIPTION } from '@/lib/domain/billing/subscription';
import { purchasePlan } from '@/lib/state/commands/billing';
import { saveEntitlement, verifyEntitlement } from '@/lib/state/commands/entitlement';
import { createRuntime } from '@/lib/state/runtime';
import { createSubscription } from '@dev/fakeBilling';
import { NOW } from '@test/builders';
import { advanceDays, createUser, type TestRuntime } from '@test/test-runtime';

describe('verifyEntitlement', () => {
  it('revokes when the store answers with no subscription', async () => {
    const runtime = await createUser({ isPro: true });
    runtime.services.billing.mode = 'expire';

    await verifyEntitlement(runtime);

    expect(runtime.store.getState().isPro).toBe(false);
  });

  it('keeps the used free tries when it revokes', async () => {
    const runtime = await createUser({ isPro: true });
    saveEntitlement(runtime, { scenarioTrialUsed: true });
    runtime.services.billing.mode = 'expire';

    await verifyEntitlement(runtime);

    expect(runtime.store.getState().access).toMatchObject({ scenario: false, doctorPdf: true });
  });

  it.each(['fail', 'hang'] as const)('keeps the entitlement in %s mode', async (mode) => {
    const runtime = await createUser({ isPro: true });
    runtime.services.billing.mode = mode;

    verifyEntitlement(runtime).catch(() => {});
    await jest.advanceTimersByTimeAsync(60_000);

    expect(runtime.store.getState().entitlement).toMatchObject({
      isPro: true,
      lastVerifiedAt: null,
    });
  });

  it.each([
    [364, true],
    [365, false],
  ])('offline on day %i of a yearly plan leaves isPro %s', async (dayCount, expected) => {
    const runtime = await createUser({ isPro: true });
    runtime.services.network.mode = 'offline';
    runtime.services.billing.subscription = NO_SUBSCRIPTION;
    advanceDays(runtime, dayCount);

    await verifyEntitlement(runtime);

    expect(runtime.store.getState().isPro).toBe(expected);
  });

  it('unlocks an expired cache when the store reports a renewal', async () => {
    const runtime = await createUser({ isPro: true });
    const { billing, clock } = runtime.services;
    advanceDays(runtime, 366);
    billing.subscription = createSubscription('yearly', clock.getNow());

    await verifyEntitlement(runtime);

    expect(runtime.store.getState().isPro).toBe(true);
  });

  it('caches lastVerifiedAt when nothing else changes', async () => {
    const runtime = await createUser({ isPro: true });

    await verifyEntitlement(runtime);

    expect(runtime.services.entitlementStore.read()?.lastVerifiedAt).toBe(NOW.getTime());
  });

  it('runs no SQL when only expiresAt changes', async () => {
    const runtime = await createUser({ isPro: true });
    runtime.services.billing.subscription = createSubscription('yearly', new Date('2027-02-01'));
    const logQuery = jest.spyOn(runtime.services.sqlLogger, 'logQuery');

    await verifyEntitlement(runtime);

    expect(logQuery).not.toHaveBeenCalled();
  });

  it('discards an empty answer that was requested before a purchase', async () => {
    const runtime = await createUser();
    runtime.services.billing.getEntitlement = async () => {
      await purchasePlan(runtime, 'monthly');
      return NO_SUBSCRIPTION;
    };

    await verifyEntitlement(runtime);

    expect(runtime.store.getState().isPro).toBe(true);
  });
});

describe('verifyEntitlement after the cache was unreadable at launch', () => {
  function relaunchWithFailedRead({ services }: TestRuntime) {
    jest.spyOn(services.entitlementStore, 'read').mockImplementationOnce(() => {
      throw new Error('keychain is locked');
    });
    return createRuntime(services);
  }

  it('keeps a used free try in the cache', async () => {
    const runtime = await createUser();
    saveEntitlement(runtime, { doctorPdfTrialUsed: true });

    await verifyEntitlement(relaunchWithFailedRead(runtime));

    expect(runtime.services.entitlementStore.read()?.doctorPdfTrialUsed).toBe(true);
  });

  it('recovers the subscription while offline', async () => {
    const runtime = await createUser({ isPro: true });
    runtime.services.network.mode = 'offline';
    const relaunchedRuntime = relaunchWithFailedRead(runtime);

    await verifyEntitlement(relaunchedRuntime);

    expect(relaunchedRuntime.store.getState().isPro).toBe(true);
  });
});
