import { desc, eq } from 'drizzle-orm';

import type { CheckType } from '@/lib/content/taxonomy';
import { INSERTION_ORDER, matchTimestampRange } from '@/lib/db/conditions';
import type { Database } from '@/lib/db/database';
import { checkResults } from '@/lib/db/schema';
import type { DateRange } from '@/lib/domain/calendar';
import type { CheckResult } from '@/lib/domain/entities';

export function listCheckResults(database: Database, range: DateRange): CheckResult[] {
  return database
    .select()
    .from(checkResults)
    .where(matchTimestampRange(checkResults.takenAt, range))
    .orderBy(INSERTION_ORDER)
    .all();
}

/** Lists the results of `type`, last saved first. Without `limit` it lists them all. */
export function listLatestCheckResults(
  database: Database,
  type: CheckType,
  limit = -1,
): CheckResult[] {
  return database
    .select()
    .from(checkResults)
    .where(eq(checkResults.type, type))
    .orderBy(desc(INSERTION_ORDER))
    .limit(limit)
    .all();
}

export function insertCheckResult(database: Database, result: CheckResult): void {
  database.insert(checkResults).values(result).run();
}

export function deleteCheckResult(database: Database, resultId: string): void {
  database.delete(checkResults).where(eq(checkResults.id, resultId)).run();
}
