import { useEffect } from 'react';

import { addLocalDays, parseLocalDate, toLocalDate } from '@/lib/domain/calendar';

import { useServices } from './context';
import { refreshAppState } from './runtime';
import { useCommand } from './use-command';
import { useLifecycleTransition } from './use-lifecycle-transition';

/** Recomputes on each foreground, and at each local midnight while the app is open. */
export function useDateRollover(): void {
  const { clock, subscribeToAppState } = useServices();
  const refresh = useCommand(refreshAppState);
  useLifecycleTransition('foreground', refresh);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function scheduleMidnightRefresh(): void {
      const now = clock.getNow();
      const midnight = parseLocalDate(addLocalDays(toLocalDate(now), 1));
      clearTimeout(timer);
      timer = setTimeout(() => {
        refresh();
        scheduleMidnightRefresh();
      }, midnight.getTime() - now.getTime());
    }
    scheduleMidnightRefresh();
    // The clock or the time zone can change while the app is in the background.
    const unsubscribe = subscribeToAppState(scheduleMidnightRefresh);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [clock, refresh, subscribeToAppState]);
}
