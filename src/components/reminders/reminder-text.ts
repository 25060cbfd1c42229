import { WEEKDAY_NAMES } from '@/lib/domain/calendar';
import type { ReminderSchedule } from '@/lib/domain/entities';
import { formatDate } from '@/lib/domain/format';
import { createDateAtTime } from '@/lib/services/reminders/time-picker';

export function formatReminderTime(schedule: ReminderSchedule): string {
  return formatDate(createDateAtTime(schedule), 'time');
}

export function formatReminderSchedule(schedule: ReminderSchedule): string {
  return `${WEEKDAY_NAMES[schedule.weekday]}s at ${formatReminderTime(schedule)}`;
}
