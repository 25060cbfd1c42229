import type { PaletteKey } from '@/lib/content/taxonomy';

import type { LocalDate, WeekdayIndex } from './calendar';
import { isCheckInDue } from './check-in';
import type { UserState } from './user-status';

export interface WidgetWeek {
  weekStart: LocalDate;
  actionKey: string;
  isDone: boolean;
  loggedWeekdays: WeekdayIndex[];
  isCheckInDue: boolean;
}

/** All that the widgets receive. It is stored outside the database, so it holds no health value. */
export interface WidgetSnapshot {
  paletteKey: PaletteKey;
  isSetupComplete: boolean;
  /** Null before setup and during a safety pause. */
  week: WidgetWeek | null;
}

/** Uses the first action that is not done, or rank 1 once all are done. */
function getWidgetWeek(user: UserState): WidgetWeek | null {
  const action = user.actions.find(({ state }) => state !== 'done') ?? user.actions[0];
  if (!action || user.safety.isPaused) return null;
  return {
    weekStart: user.weekStart,
    actionKey: action.actionKey,
    isDone: action.state === 'done',
    loggedWeekdays: action.loggedWeekdays,
    isCheckInDue: isCheckInDue(user),
  };
}

/** `user` is null until setup is complete. */
export function getWidgetSnapshot(paletteKey: PaletteKey, user: UserState | null): WidgetSnapshot {
  return { paletteKey, isSetupComplete: user !== null, week: user && getWidgetWeek(user) };
}
