import { inArray, isNull, ne, or } from 'drizzle-orm';

import { INSERTION_ORDER } from '@/lib/db/conditions';
import type { Database } from '@/lib/db/database';
import { safetyPauses } from '@/lib/db/schema';
import type { SafetyPause } from '@/lib/domain/entities';

/** Lists every event in the order reported, except those that the user marked as a mistake. */
export function listSafetyPauses(database: Database): SafetyPause[] {
  const { clearReason } = safetyPauses;
  return database
    .select()
    .from(safetyPauses)
    .where(or(isNull(clearReason), ne(clearReason, 'mistake')))
    .orderBy(INSERTION_ORDER)
    .all();
}

export function insertSafetyPause(database: Database, pause: SafetyPause): void {
  database.insert(safetyPauses).values(pause).run();
}

export function updateSafetyPauses(
  database: Database,
  pauses: readonly SafetyPause[],
  changes: Partial<SafetyPause>,
): void {
  const pauseIds = pauses.map(({ id }) => id);
  database.update(safetyPauses).set(changes).where(inArray(safetyPauses.id, pauseIds)).run();
}
