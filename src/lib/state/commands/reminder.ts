import type { ReminderSchedule } from '@/lib/domain/entities';
import type { ReminderPermission } from '@/lib/services/reminders/reminder-service';
import type { Runtime } from '@/lib/state/runtime';

import { saveSettings } from './settings';

export type ReminderStatus = 'off' | 'scheduled' | Exclude<ReminderPermission, 'granted'>;

/** Null turns the reminder off. Either choice answers the reminder offer. */
export function saveReminder(runtime: Runtime, reminder: ReminderSchedule | null): void {
  saveSettings(runtime, { reminder, reminderOfferAnswered: true });
}

/** Makes the phone's notification match `settings.reminder`. It never shows a prompt. */
export async function syncReminder({
  services: { reminders },
  store,
}: Runtime): Promise<ReminderStatus> {
  const permission = await reminders.permissionState();
  // Read after the await, so that a slow call cannot apply an outdated setting.
  const { reminder } = store.getState().settings;
  if (reminder && permission === 'granted') {
    const { weekday, ...time } = reminder;
    await reminders.schedule(weekday, time);
    return 'scheduled';
  }
  await reminders.cancel();
  return reminder && permission !== 'granted' ? permission : 'off';
}
