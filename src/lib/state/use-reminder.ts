import {
  keepPreviousData,
  useIsMutating,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { applyTimeout } from '@/lib/services/timeout';

import { type ReminderStatus, saveReminder, syncReminder } from './commands/reminder';
import { useAppState, useRuntime, useServices, useWeekdayIndex } from './context';
import { useCommand } from './use-command';
import { useLifecycleTransition } from './use-lifecycle-transition';

const REMINDER_TIMEOUT_MS = 10_000;
const DEFAULT_REMINDER_TIME = { hour: 10, minute: 0 };
const STATUS_QUERY_KEY = ['reminderStatus'];
const PERMISSION_MUTATION_KEY = ['reminderPermission'];

/** Applies `settings.reminder` to the phone on mount and on each change, and returns the outcome. */
export function useReminderStatus(): UseQueryResult<ReminderStatus> {
  const runtime = useRuntime();
  const reminder = useAppState((state) => state.settings.reminder);
  return useQuery({
    queryKey: [...STATUS_QUERY_KEY, reminder],
    queryFn: () => applyTimeout(syncReminder(runtime), REMINDER_TIMEOUT_MS),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

/** Also reschedules on each foreground, because Android's alarm ignores a time zone change. */
export function useReminderSync(): void {
  const { refetch } = useReminderStatus();
  useLifecycleTransition('foreground', () => void refetch());
}

/** Returns a function that shows the system prompt and then applies the reminder again. */
export function useRequestReminderPermission(): () => void {
  const { reminders } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: PERMISSION_MUTATION_KEY,
    mutationFn: () => reminders.requestPermission(),
    onSettled: () => queryClient.resetQueries({ queryKey: STATUS_QUERY_KEY }),
  }).mutate;
}

export function useIsRequestingReminderPermission(): boolean {
  return useIsMutating({ mutationKey: PERMISSION_MUTATION_KEY }) > 0;
}

/** Returns a function that sets a reminder on today's weekday. It returns false if saving fails. */
export function useEnableReminder(): () => boolean {
  const weekday = useWeekdayIndex();
  const setReminder = useCommand(saveReminder);
  const requestPermission = useRequestReminderPermission();
  return () => {
    const { ok } = setReminder({ weekday, ...DEFAULT_REMINDER_TIME });
    if (ok) requestPermission();
    return ok;
  };
}
