import { eq, max } from 'drizzle-orm';

import { matchDateRange } from '@/lib/db/conditions';
import type { Database } from '@/lib/db/database';
import { domainScores } from '@/lib/db/schema';
import { addLocalDays, type DateRange, type LocalDate } from '@/lib/domain/calendar';
import type { DomainScore } from '@/lib/domain/entities';

export function listDomainScores(database: Database, range: DateRange): DomainScore[] {
  return database
    .select()
    .from(domainScores)
    .where(matchDateRange(domainScores.weekStart, range))
    .orderBy(domainScores.weekStart)
    .all();
}

/** Returns true when `weekStart` and a later week both have scores: the clock was set backward. */
function isRecordedPastWeek(database: Database, weekStart: LocalDate): boolean {
  const latest = database
    .select({ weekStart: max(domainScores.weekStart) })
    .from(domainScores)
    .get();
  if (!latest?.weekStart || latest.weekStart <= weekStart) return false;
  return (
    listDomainScores(database, { start: weekStart, end: addLocalDays(weekStart, 7) }).length > 0
  );
}

/** Replaces the scores of `weekStart`. The history of a past week is never overwritten. */
export function replaceWeekScores(
  database: Database,
  weekStart: LocalDate,
  scores: readonly DomainScore[],
): void {
  if (isRecordedPastWeek(database, weekStart)) return;
  database.delete(domainScores).where(eq(domainScores.weekStart, weekStart)).run();
  if (scores.length > 0)
    database
      .insert(domainScores)
      .values([...scores])
      .run();
}
