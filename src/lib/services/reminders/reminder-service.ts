import type { WeekdayIndex } from '@/lib/domain/calendar';
import type { ReminderSchedule } from '@/lib/domain/entities';

/** Visible on the lock screen and during a safety pause, so it has no health data or exercise. */
export const REMINDER_TEXT = {
  title: 'Time for your weekly check-in',
  body: 'How was your week? It takes about two minutes.',
};

export type TimeOfDay = Pick<ReminderSchedule, 'hour' | 'minute'>;

/** "undetermined": the system prompt can be shown. "denied": only system settings can grant it. */
export type ReminderPermission = 'granted' | 'undetermined' | 'denied';

/** The weekly check-in reminder, a local notification. */
export interface ReminderService {
  /** Replaces the scheduled reminder. `time` is in the phone's current time zone. */
  schedule: (day: WeekdayIndex, time: TimeOfDay) => Promise<void>;
  cancel: () => Promise<void>;
  permissionState: () => Promise<ReminderPermission>;
  /** Shows the system prompt if the permission is "undetermined". */
  requestPermission: () => Promise<ReminderPermission>;
  /** Calls `listener` for each tap, including one that launched the app. Returns the unsubscriber. */
  subscribeToTaps: (listener: () => void) => () => void;
}
