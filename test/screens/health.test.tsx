import { screen } from '@testing-library/react-native';

import { createPendingPromise } from '@dev/fake-modes';
import type { FakeHealthSource } from '@test/fakeHealthSource';
import { submitProfileAndGoal } from '@test/flows';
import { createConnectedUser, listStoredValues } from '@test/health-runtime';
import { advanceTime, pressButton, renderApp, setAppActive } from '@test/render-app';
import { createEmptyRuntime, createUser, type TestRuntime } from '@test/test-runtime';

type Mode = FakeHealthSource['mode'];

async function openSetupStep(mode: Mode) {
  const runtime = await createEmptyRuntime();
  runtime.services.health.mode = mode;
  const app = await renderApp(runtime);
  await submitProfileAndGoal();
  return app;
}

function openSettings(runtime: TestRuntime, mode: Mode) {
  runtime.services.health.mode = mode;
  return renderApp(runtime, '/settings/health');
}

describe('Health connect in setup', () => {
  it('connects on return when the permission was granted in system settings', async () => {
    const { services } = await openSetupStep('deny');
    await pressButton('Connect');
    services.health.mode = 'grant';
    await setAppActive(services, true);
    expect(screen.getByText(/^Connected to Apple Health/)).toBeOnTheScreen();
  });

  it('shows a note when every metric is empty', async () => {
    await openSetupStep('empty');
    await pressButton('Connect');
    expect(await screen.findByText('No data came through')).toBeOnTheScreen();
  });

  it('continues to Home while the import hangs', async () => {
    const { services } = await openSetupStep('grant');
    jest.spyOn(services.health, 'readDailyValues').mockImplementation(createPendingPromise);
    await pressButton('Connect');
    await pressButton('Continue');
    expect(screen.getByRole('heading', { name: 'Good morning' })).toBeOnTheScreen();
  });

  it('skips to Home while the prompt hangs', async () => {
    await openSetupStep('hang');
    await pressButton('Connect');
    await pressButton('Skip');
    expect(screen.getByRole('heading', { name: 'Good morning' })).toBeOnTheScreen();
  });
});

describe('the automatic import', () => {
  it('runs on launch', async () => {
    const { runtime } = await renderApp(await createConnectedUser());
    expect(listStoredValues(runtime, 'steps').at(-1)?.dayDate).toBe('2027-01-13');
  });

  it('runs on foreground', async () => {
    const { runtime, services } = await renderApp(await createConnectedUser());
    services.clock.setNow(new Date('2027-01-16T09:00'));
    await setAppActive(services, true);
    expect(listStoredValues(runtime, 'steps').at(-1)?.dayDate).toBe('2027-01-15');
  });
});

describe('Health data in Settings', () => {
  it('shows the latest date of a metric after connecting', async () => {
    await openSettings(await createUser(), 'grant');
    await pressButton('Connect');
    expect(await screen.findByLabelText('Daily steps. Latest: yesterday')).toBeOnTheScreen();
  });

  it('marks a metric without permission', async () => {
    await openSettings(await createConnectedUser(), 'partial');
    expect(await screen.findByLabelText('Time asleep. Turned off')).toBeOnTheScreen();
  });

  it.each([
    ['revoked', 'Access is turned off'],
    ['unavailable', 'Apple Health isn’t available on this device'],
    ['error', 'We couldn’t update your data'],
    ['hang', 'We couldn’t update your data'],
  ] as const)('in mode %s shows "%s"', async (mode, expectedTitle) => {
    await openSettings(await createConnectedUser(), mode);
    await advanceTime(10_001);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('offers Connect on return from updating the provider', async () => {
    const { services } = await openSettings(await createUser(), 'updateRequired');
    await pressButton('Get Health Connect');
    services.health.mode = 'grant';
    await setAppActive(services, true);
    expect(screen.getByRole('button', { name: 'Connect' })).toBeOnTheScreen();
  });

  it('shows an error when the system settings do not open', async () => {
    const { services } = await openSettings(await createConnectedUser(), 'grant');
    services.health.mode = 'error';
    await pressButton('Open system settings');
    expect(screen.getByText(/^We couldn’t open Apple Health/)).toBeOnTheScreen();
  });

  it('disconnects after a confirmation', async () => {
    const { runtime } = await openSettings(await createConnectedUser(), 'grant');
    await pressButton('Disconnect');
    await pressButton('Yes, disconnect');
    expect(runtime.store.getState().settings.healthConnection).toBe('disconnected');
  });
});
