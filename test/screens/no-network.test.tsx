import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

import { navigateHome } from '@/components/ui/navigation';
import { submitChairStand, submitCheckIn, submitProfileAndGoal } from '@test/flows';
import { advanceTime, pressButton, pressControl, renderApp } from '@test/render-app';
import { createEmptyRuntime } from '@test/test-runtime';

it('makes no network request from Welcome to a shared doctor summary', async () => {
  const onRequest = jest.fn();
  Object.assign(globalThis, { fetch: onRequest, XMLHttpRequest: onRequest, WebSocket: onRequest });
  const { services } = await renderApp(await createEmptyRuntime());

  await submitProfileAndGoal();
  await pressButton('Connect');
  await pressButton('Continue');
  act(() => router.navigate('/check-in'));
  await submitCheckIn();
  act(() => router.navigate('/checks/chairStand'));
  await submitChairStand(12);
  act(navigateHome);
  for (const tabName of ['Trajectory', 'Abilities', 'Coach']) await pressControl('tab', tabName);
  await pressButton('Where am I heading?');
  await advanceTime(1000);
  await pressControl('tab', 'Reports');
  await pressButton(/^Doctor summary/);
  await pressButton('Share PDF');
  await advanceTime(60_000);

  expect(services.files.sharedFiles).toHaveLength(1);
  expect(onRequest).not.toHaveBeenCalled();
});
