import { renderHook } from '@testing-library/react-native';
import { extractExpoPathFromURL } from 'expo-router/build/fork/extractPathFromURL';
import type { PropsWithChildren } from 'react';

import { logActionToday, markActionDone } from '@/lib/state/commands/actions';
import { saveCheckIn } from '@/lib/state/commands/check-in';
import { RuntimeContext } from '@/lib/state/context';
import { refreshAppState } from '@/lib/state/runtime';
import { useWidgetSync } from '@/lib/state/use-widget-sync';
import { buildCheckInAnswers } from '@test/builders';
import { advanceTime, pressButton, renderApp, setAppActive } from '@test/render-app';
import {
  advanceDays,
  createAssessedUser,
  getActionKeys,
  type TestRuntime,
} from '@test/test-runtime';

function mountWidgetSync(runtime: TestRuntime) {
  const wrapper = ({ children }: PropsWithChildren) => (
    <RuntimeContext value={runtime}>{children}</RuntimeContext>
  );
  renderHook(useWidgetSync, { wrapper });
  return runtime;
}

function getLastSnapshot({ services }: Pick<TestRuntime, 'services'>) {
  return services.widgets.publishedSnapshots.at(-1);
}

describe('useWidgetSync', () => {
  it('publishes a logged day, and nothing else about the user', async () => {
    const runtime = mountWidgetSync(await createAssessedUser());
    logActionToday(runtime, 'sit-to-stand', true);
    expect(getLastSnapshot(runtime)).toEqual({
      paletteKey: 'sunrise',
      isSetupComplete: true,
      week: {
        weekStart: '2027-01-11',
        actionKey: 'sit-to-stand',
        isDone: false,
        loggedWeekdays: [3],
        isCheckInDue: false,
      },
    });
  });

  it('publishes rank 2 once a Pro user has done rank 1', async () => {
    const runtime = mountWidgetSync(await createAssessedUser({ isPro: true }));
    const [firstKey, secondKey] = getActionKeys(runtime);
    markActionDone(runtime, firstKey, true);
    expect(getLastSnapshot(runtime)?.week).toMatchObject({ actionKey: secondKey, isDone: false });
  });

  it('publishes a due check-in when the week rolls over', async () => {
    const runtime = mountWidgetSync(await createAssessedUser());
    advanceDays(runtime, 4);
    expect(getLastSnapshot(runtime)?.week).toMatchObject({
      weekStart: '2027-01-18',
      isCheckInDue: true,
    });
  });

  it('removes the action when a pause starts', async () => {
    const runtime = mountWidgetSync(await createAssessedUser());
    saveCheckIn(runtime, buildCheckInAnswers({ fall: true }));
    expect(getLastSnapshot(runtime)).toEqual({
      paletteKey: 'sunrise',
      isSetupComplete: true,
      week: null,
    });
  });

  it('does not publish after a command that leaves the snapshot unchanged', async () => {
    const runtime = mountWidgetSync(await createAssessedUser());
    refreshAppState(runtime);
    expect(runtime.services.widgets.publishedSnapshots).toHaveLength(1);
  });

  it('retries a rejected call at the next command', async () => {
    const runtime = await createAssessedUser();
    runtime.services.widgets.mode = 'fail';
    mountWidgetSync(runtime);
    await advanceTime();

    runtime.services.widgets.mode = 'succeed';
    refreshAppState(runtime);

    expect(runtime.services.widgets.publishedSnapshots).toHaveLength(1);
  });

  it('retries a call that never settles at the next foreground', async () => {
    const runtime = await createAssessedUser();
    runtime.services.widgets.mode = 'hang';
    mountWidgetSync(runtime);

    runtime.services.widgets.mode = 'succeed';
    await setAppActive(runtime.services, false);
    await setAppActive(runtime.services, true);

    expect(runtime.services.widgets.publishedSnapshots).toHaveLength(1);
  });
});

it('overwrites the snapshot after "Delete all data"', async () => {
  const app = await renderApp(await createAssessedUser(), '/settings');
  await pressButton('Delete all data');
  await pressButton('Delete everything');
  expect(getLastSnapshot(app)).toEqual({
    paletteKey: 'sunrise',
    isSetupComplete: false,
    week: null,
  });
});

it.each([
  ['spryway:///', '/'],
  ['spryway:///check-in', '/check-in'],
  ['spryway:///action/sit-to-stand', '/action/sit-to-stand'],
  ['spryway://privacy', '/privacy'],
])('opens the link %s at %s', async (url, expectedPath) => {
  // renderRouter takes a path, so the test applies the router's own conversion of a native link.
  const initialPath = `/${extractExpoPathFromURL([], url)}`;
  const { getPathname } = await renderApp(await createAssessedUser(), initialPath);
  expect(getPathname()).toBe(expectedPath);
});
