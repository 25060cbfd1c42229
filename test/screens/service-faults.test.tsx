import { screen } from '@testing-library/react-native';

import { saveSettings } from '@/lib/state/commands/settings';
import { createPendingPromise, setFakeModes } from '@dev/fake-modes';
import { submitChairStand, submitCheckIn } from '@test/flows';
import { advanceTime, pressButton, pressControl, renderApp, setAppActive } from '@test/render-app';
import { createAssessedUser, getUser } from '@test/test-runtime';

const FAULTS = {
  rejects: {
    modes: {
      billing: 'fail',
      explainer: 'fail',
      files: 'fail',
      health: 'error',
      reminders: 'error',
      widgets: 'fail',
    },
    callDevice: () => Promise.reject(new Error('Native module error')),
  },
  hangs: {
    modes: {
      billing: 'hang',
      explainer: 'hang',
      files: 'hang',
      health: 'hang',
      reminders: 'hang',
      widgets: 'hang',
    },
    callDevice: createPendingPromise,
  },
};

describe.each(Object.entries(FAULTS))('when every service %s', (_, { modes, callDevice }) => {
  let runtime;

  beforeEach(async () => {
    const seed = await createAssessedUser({ isPro: true });
    const { services } = seed;
    saveSettings(seed, {
      healthConnection: 'connected',
      reminder: { weekday: 0, hour: 9, minute: 0 },
    });
    setFakeModes(services, modes);
    services.isOffline = callDevice;
    services.screenReader.isEnabled.mockImplementation(callDevice);
    ({ runtime } = await renderApp(seed));
    await setAppActive(services, true);
  });

  it('saves a check-in', async () => {
    await pressButton(/^Weekly check-in/);
    await submitCheckIn({ mood: 5 });
    expect(getUser(runtime).evaluation.inputs.mood.value).toBe(5);
  });

  it('runs a check', async () => {
    await pressControl('tab', 'Abilities');
    await pressButton('Do an ability check');
    await pressButton(/^Chair stand/);
    await submitChairStand(13);
    expect(getUser(runtime).evaluation.inputs.chairStand.value).toBe(13);
  });

  it('keeps the subscription after every timeout', async () => {
    await advanceTime(120_000);
    expect(runtime.store.getState().isPro).toBe(true);
  });

  it('deletes all data', async () => {
    await pressButton('Settings');
    await pressButton('Delete all data');
    await pressButton('Delete everything');
    expect(screen.getByRole('heading', { name: 'Keep doing what you love' })).toBeOnTheScreen();
  });
});
