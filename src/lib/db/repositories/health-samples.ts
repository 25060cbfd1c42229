import { sql } from 'drizzle-orm';

import { matchDateRange } from '@/lib/db/conditions';
import type { Database } from '@/lib/db/database';
import { healthSamples } from '@/lib/db/schema';
import type { DateRange, Timestamp } from '@/lib/domain/calendar';
import type { DailyHealthValue } from '@/lib/domain/entities';

export function listHealthValues(database: Database, range: DateRange): DailyHealthValue[] {
  const { metric, dayDate, value } = healthSamples;
  return database
    .select({ metric, dayDate, value })
    .from(healthSamples)
    .where(matchDateRange(dayDate, range))
    .orderBy(dayDate)
    .all();
}

/** Keeps one row for each metric and day. A later import replaces its value. */
export function upsertHealthValues(
  database: Database,
  values: readonly DailyHealthValue[],
  importedAt: Timestamp,
): void {
  if (values.length === 0) return;
  database
    .insert(healthSamples)
    .values(
      values.map((sample) => ({ ...sample, id: `${sample.dayDate}:${sample.metric}`, importedAt })),
    )
    .onConflictDoUpdate({
      target: [healthSamples.dayDate, healthSamples.metric],
      set: { value: sql`excluded.value`, importedAt },
    })
    .run();
}
