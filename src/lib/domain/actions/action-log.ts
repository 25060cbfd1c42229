import { addLocalDays, type LocalDate } from '@/lib/domain/calendar';
import type { WeeklyAction } from '@/lib/domain/entities';

export function isActionStarted(action: WeeklyAction): boolean {
  return action.state === 'done' || action.loggedWeekdays.length > 0;
}

export function listLoggedDates({ weekStart, loggedWeekdays }: WeeklyAction): LocalDate[] {
  return loggedWeekdays.map((weekday) => addLocalDays(weekStart, weekday));
}
