import { eq } from 'drizzle-orm';

import { matchDateRange } from '@/lib/db/conditions';
import type { Database } from '@/lib/db/database';
import { checkIns } from '@/lib/db/schema';
import type { DateRange, LocalDate } from '@/lib/domain/calendar';
import type { CheckIn } from '@/lib/domain/entities';

export function listCheckIns(database: Database, range: DateRange): CheckIn[] {
  return database
    .select()
    .from(checkIns)
    .where(matchDateRange(checkIns.weekStart, range))
    .orderBy(checkIns.weekStart)
    .all();
}

export function findCheckIn(database: Database, weekStart: LocalDate): CheckIn | null {
  return database.select().from(checkIns).where(eq(checkIns.weekStart, weekStart)).get() ?? null;
}

export function upsertCheckIn(database: Database, checkIn: CheckIn): void {
  database
    .insert(checkIns)
    .values(checkIn)
    .onConflictDoUpdate({ target: checkIns.id, set: checkIn })
    .run();
}
