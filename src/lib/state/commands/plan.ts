import { WEEKDAY_INDEXES, type WeekdayIndex } from '@/lib/domain/calendar';
import type { Runtime } from '@/lib/state/runtime';

import { saveSettings } from './settings';

/** Stores the days that the weekly plan may use, ascending. */
export function savePlanWeekdays(runtime: Runtime, weekdays: readonly WeekdayIndex[]): void {
  if (weekdays.length === 0) throw new RangeError('weekdays must contain at least one day');
  saveSettings(runtime, {
    planWeekdays: WEEKDAY_INDEXES.filter((weekday) => weekdays.includes(weekday)),
  });
}
