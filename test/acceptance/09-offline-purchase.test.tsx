import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '@test/render-app';
import { createUser } from '@test/test-runtime';

describe.each([
  ['before the paywall opens', 'offline'],
  ['after the prices have loaded', 'online'],
] as const)('Subscribe with airplane mode turned on %s', (_, initialMode) => {
  async function subscribeOffline() {
    const { services } = await createUser();
    services.network.mode = initialMode;
    const { runtime } = await renderApp({ services }, '/paywall');
    const previousEntitlement = runtime.store.getState().entitlement;
    services.network.mode = 'offline';
    await pressButton('Subscribe');
    return { runtime, previousEntitlement };
  }

  it('tells the user that they are offline', async () => {
    await subscribeOffline();

    expect(screen.getByText('You are offline')).toBeOnTheScreen();
  });

  it('leaves the entitlement unchanged', async () => {
    const { runtime, previousEntitlement } = await subscribeOffline();

    expect(runtime.store.getState().entitlement).toEqual(previousEntitlement);
  });
});
