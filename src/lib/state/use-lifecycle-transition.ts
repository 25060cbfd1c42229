import { useEffect, useEffectEvent } from 'react';

import { useServices } from './context';

/** Calls `listener` each time that the app makes `transition`. It is not called on launch. */
export function useLifecycleTransition(
  transition: 'foreground' | 'background',
  listener: () => void,
): void {
  const { subscribeToAppState } = useServices();
  const handleChange = useEffectEvent((isActive: boolean) => {
    if (isActive === (transition === 'foreground')) listener();
  });
  useEffect(() => subscribeToAppState((isActive) => handleChange(isActive)), [subscribeToAppState]);
}
