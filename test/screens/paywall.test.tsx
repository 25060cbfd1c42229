import { act, screen } from '@testing-library/react-native';

import { createSubscription, type FakeBilling } from '@dev/fakeBilling';
import { NOW } from '@test/builders';
import { advanceTime, pressButton, pressControl, renderApp, setAppActive } from '@test/render-app';
import { createAssessedUser, createUser } from '@test/test-runtime';

async function renderPaywall(mode: FakeBilling['mode'] = 'succeed', url = '/paywall') {
  const { services } = await createUser();
  services.billing.mode = mode;
  return renderApp({ services }, url);
}

describe('paywall', () => {
  it('states the price and renewal of the selected plan', async () => {
    await renderPaywall();

    await pressControl('radio', '$39.99 a year. Yearly plan, save 33%');

    expect(screen.getByText('$39.99 a year. Renews until you cancel.')).toBeOnTheScreen();
  });

  it('buys the selected plan', async () => {
    const { services } = await renderPaywall();

    await pressControl('radio', /Yearly plan/);
    await pressButton('Subscribe');

    expect(services.entitlementStore.read()).toMatchObject({ isPro: true, plan: 'yearly' });
  });

  it('returns to the unlocked screen that opened it', async () => {
    await renderApp(await createAssessedUser(), '/trajectory');

    await pressButton('See every decade');
    await pressButton('Subscribe');
    await pressButton('Continue');

    expect(screen.getByLabelText(/^At 90\. At Risk/)).toBeOnTheScreen();
  });

  it.each([
    ['allDecades', '/trajectory'],
    ['healthTrends', '/trends'],
    ['unknown', '/'],
  ])('continues from a deep link with feature=%s to %s', async (feature, expectedPath) => {
    const { getPathname } = await renderPaywall('succeed', `/paywall?feature=${feature}`);

    await pressButton('Subscribe');
    await pressButton('Continue');

    expect(getPathname()).toBe(expectedPath);
  });

  it.each([
    ['refuse', 'Your payment was declined'],
    ['pending', 'Waiting for approval'],
    ['fail', 'That didn’t go through'],
  ] as const)('explains a purchase in %s mode', async (mode, expectedTitle) => {
    const { services } = await renderPaywall();
    services.billing.mode = mode;

    await pressButton('Subscribe');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('announces nothing when the user cancels the payment sheet', async () => {
    const { services } = await renderPaywall('cancel');

    await pressButton('Subscribe');

    expect(services.screenReader.announce).not.toHaveBeenCalled();
  });

  it('unlocks when the store approves a pending purchase', async () => {
    const { services } = await renderPaywall('pending');
    await pressButton('Subscribe');

    await act(async () => void (services.billing.mode = 'succeed'));

    expect(screen.getByRole('heading', { name: 'You have Spryway Pro' })).toBeOnTheScreen();
  });

  it('loads the plans on retry after they time out', async () => {
    const { services } = await renderPaywall('hang');
    await advanceTime(15_001);
    services.billing.mode = 'succeed';

    await pressButton('Try again');

    expect(screen.getByRole('radio', { name: '$4.99 a month. Monthly plan' })).toBeChecked();
  });

  it('replaces the timeout with a refusal that arrives late', async () => {
    const { services } = await renderPaywall();
    const refusal = { status: 'refused', reason: 'notAllowed' } as const;
    services.billing.purchase = () =>
      new Promise((resolve) => setTimeout(resolve, 20_000, refusal));
    await pressButton('Subscribe');
    await advanceTime(15_000);

    await advanceTime(5_001);

    expect(screen.getByText('Purchases are turned off')).toBeOnTheScreen();
  });
});

describe('paywall after a purchase times out', () => {
  async function renderTimedOutPurchase() {
    const app = await renderPaywall('delay');
    const purchase = jest.spyOn(app.services.billing, 'purchase');
    await pressButton('Subscribe');
    await advanceTime(15_000);
    return { ...app, purchase };
  }

  it('starts no second purchase on retry', async () => {
    const { purchase } = await renderTimedOutPurchase();

    await pressButton('Try again');

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it('unlocks on a late success after it was closed', async () => {
    const { runtime } = await renderTimedOutPurchase();
    await pressButton('Not now');

    await advanceTime(15_000);

    expect(runtime.store.getState().isPro).toBe(true);
  });
});

describe('Settings > Subscription', () => {
  const PATH = '/settings/subscription';

  it('shows a subscription that the launch verification finds', async () => {
    const { services } = await createUser();
    services.billing.subscription = createSubscription('yearly', NOW);

    await renderApp({ services }, PATH);

    expect(screen.getByText('Active through January 14, 2028.')).toBeOnTheScreen();
  });

  it('shows the free plan after a foreground verification finds no subscription', async () => {
    const { services } = await renderApp(await createUser({ isPro: true }), PATH);
    services.billing.subscription = { isPro: false, plan: null, expiresAt: null };

    await setAppActive(services, true);

    expect(screen.getByText('Free plan')).toBeOnTheScreen();
  });

  it('confirms a restored purchase', async () => {
    const { services } = await renderApp(await createUser(), PATH);
    services.billing.subscription = createSubscription('monthly', NOW);

    await pressButton('Restore purchases');

    expect(screen.getByText('Purchase restored')).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await renderApp(await createUser(), PATH);

    await pressButton('Restore purchases');

    expect(screen.getByText('No subscription found')).toBeOnTheScreen();
  });

  it('gives directions when the store’s subscription page does not open', async () => {
    const { services } = await renderApp(await createUser({ isPro: true }), PATH);
    services.billing.mode = 'fail';

    await pressButton('Manage subscription');

    expect(screen.getByRole('alert')).toHaveTextContent(/Open the App Store/);
  });
});
