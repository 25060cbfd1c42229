import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, renderApp } from '@test/render-app';
import { createAssessedUser } from '@test/test-runtime';

const RESULT_AT_80 = 'At 80. Without the change: On Track, 52. With it: On Track, 58';

async function runFreeScenario() {
  const app = await renderApp(await createAssessedUser(), '/trajectory');
  await pressButton('What if I changed a habit?');
  await pressControl('checkbox', /^Strength work twice a week/);
  await pressButton('See what changes');
  return app;
}

describe('The free scenario', () => {
  it('shows the status of the goal before and after', async () => {
    await runFreeScenario();
    expect(screen.getByLabelText(RESULT_AT_80)).toBeOnTheScreen();
  });

  it('opens the paywall on a second attempt', async () => {
    const app = await runFreeScenario();
    await pressButton('Back');
    await pressControl('checkbox', /^Balance practice/);
    await pressButton('See what changes');
    expect(app.getPathname()).toBe('/paywall');
  });

  it('can be opened again after a restart', async () => {
    const app = await runFreeScenario();
    app.unmount();
    await renderApp(app, '/scenario');
    await pressButton('Open your free result');
    expect(screen.getByLabelText(RESULT_AT_80)).toBeOnTheScreen();
  });
});
