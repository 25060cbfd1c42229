import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { type PropsWithChildren, useEffect } from 'react';
import { BackHandler } from 'react-native';

import { AppProviders } from '@/components/shell/app-providers';
import { DOUBLE_TAP_GUARD_MS } from '@/components/ui/double-tap-guard';
import { useRuntime } from '@/lib/state/context';

import { listHostAncestors } from './native-tree';
import type { TestRuntime } from './test-runtime';
import type { TestServices } from './test-services';

type Name = string | RegExp;

let backHandlers: (() => boolean | null | undefined)[] = [];

/** Advances the fake timers, and with them the clock, then settles promises and renders. */
export async function advanceTime(milliseconds = 0) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/**
 * Launches the real router over the database of `services`, as a cold start would. The result's
 * `runtime` is the one that the rendered app uses.
 */
export async function renderApp(
  { services }: { services: TestServices },
  initialUrl = '/',
  routeOverrides = {},
) {
  const onRuntime = jest.fn();
  backHandlers = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    backHandlers.unshift(handler);
    return { remove: () => (backHandlers = backHandlers.filter((other) => other !== handler)) };
  });

  function RuntimeProbe() {
    const runtime = useRuntime();
    useEffect(() => void onRuntime(runtime), [runtime]);
    return null;
  }
  function Wrapper({ children }: PropsWithChildren) {
    return (
      <AppProviders services={services}>
        {children}
        <RuntimeProbe />
      </AppProviders>
    );
  }

  const { getPathname, unmount } = renderRouter(
    { appDir: './src/app', overrides: routeOverrides },
    { initialUrl, wrapper: Wrapper },
  );
  await advanceTime(1);
  return { services, getPathname, unmount, runtime: onRuntime.mock.lastCall?.[0] as TestRuntime };
}

/** Finds a control, and waits out the DoubleTapGuard around it if that is still active. */
async function waitForControl(role: string, name: Name) {
  const control = screen.getByRole(role, { name });
  if (listHostAncestors(control).some(({ props }) => props.pointerEvents === 'box-only'))
    await advanceTime(DOUBLE_TAP_GUARD_MS);
  return control;
}

export async function pressControl(role: string, name: Name) {
  fireEvent.press(await waitForControl(role, name));
  await advanceTime(1);
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

/** Presses a button twice before React renders again, as a fast double tap can. */
export async function pressTwice(name: Name) {
  const button = await waitForControl('button', name);
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime(1);
}

export function enterText(label: Name, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function pressAndroidBack() {
  act(() => void backHandlers.some((handler) => handler()));
  await advanceTime(1);
}

export async function setAppActive(services: TestServices, isActive: boolean) {
  act(() => services.emitAppState(isActive));
  await advanceTime(1);
}
