import { router } from 'expo-router';
import { useEffect } from 'react';

import { useRuntime } from '@/lib/state/context';

/** Opens the check-in when the user taps the reminder. A tap before setup is complete is ignored. */
export function useReminderNavigation(): void {
  const { services, store } = useRuntime();
  useEffect(
    () =>
      services.reminders.subscribeToTaps(() => {
        if (store.getState().user) router.navigate('/check-in');
      }),
    [services, store],
  );
}
