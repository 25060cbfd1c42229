import { eq } from 'drizzle-orm';

import { INSERTION_ORDER, matchDateRange } from '@/lib/db/conditions';
import type { Database } from '@/lib/db/database';
import { weeklyActions } from '@/lib/db/schema';
import { addLocalDays, type DateRange, type LocalDate } from '@/lib/domain/calendar';
import type { WeeklyAction } from '@/lib/domain/entities';

/** Within a week, the actions that were shown come first, by rank. */
export function listWeeklyActions(database: Database, range: DateRange): WeeklyAction[] {
  return database
    .select()
    .from(weeklyActions)
    .where(matchDateRange(weeklyActions.weekStart, range))
    .orderBy(weeklyActions.weekStart, INSERTION_ORDER)
    .all();
}

export function listActionsOfWeek(database: Database, weekStart: LocalDate): WeeklyAction[] {
  return listWeeklyActions(database, { start: weekStart, end: addLocalDays(weekStart, 7) });
}

export function updateWeeklyAction(
  database: Database,
  actionId: string,
  changes: Partial<WeeklyAction>,
): void {
  database.update(weeklyActions).set(changes).where(eq(weeklyActions.id, actionId)).run();
}

export function replaceActionsOfWeek(
  database: Database,
  weekStart: LocalDate,
  actions: WeeklyAction[],
): void {
  database.delete(weeklyActions).where(eq(weeklyActions.weekStart, weekStart)).run();
  if (actions.length > 0) database.insert(weeklyActions).values(actions).run();
}
