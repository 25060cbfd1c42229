import { screen } from '@testing-library/react-native';

import { submitProfileAndGoal } from '@test/flows';
import { pressButton, pressControl, renderApp } from '@test/render-app';
import { createEmptyRuntime } from '@test/test-runtime';

describe('after the health permission is denied', () => {
  beforeEach(async () => {
    const { services } = await renderApp(await createEmptyRuntime());
    services.health.mode = 'deny';
    await submitProfileAndGoal();
    await pressButton('Connect');
  });

  it('links to the system settings', () => {
    expect(screen.getByRole('button', { name: 'Open system settings' })).toBeOnTheScreen();
  });

  it('reaches Home', async () => {
    await pressButton('Continue without it');
    expect(screen.getByRole('heading', { name: 'Good morning' })).toBeOnTheScreen();
  });

  it('shows "Not enough data" for all seven domains', async () => {
    await pressButton('Continue without it');
    await pressControl('tab', 'Abilities');
    expect(screen.getAllByRole('button', { name: /Not enough data/ })).toHaveLength(7);
  });
});
