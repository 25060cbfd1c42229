import { desc, eq, sql } from 'drizzle-orm';

import type { HealthMetric } from '@/lib/content/taxonomy';
import { matchDateRange } from '@/lib/db/conditions';
import type { Database } from '@/lib/db/database';
import { healthSamples } from '@/lib/db/schema';
import type { DateRange, LocalDate, Timestamp } from '@/lib/domain/calendar';
import type { DailyHealthValue } from '@/lib/domain/entities';
import type { StoredDateBounds } from '@/lib/domain/health/import-plan';

export function listHealthValues(database: Database, range: DateRange): DailyHealthValue[] {
  const { metric, dayDate, value } = healthSamples;
  return database
    .select({ metric, dayDate, value })
    .from(healthSamples)
    .where(matchDateRange(dayDate, range))
    .orderBy(dayDate)
    .all();
}

/** Returns one row for each metric that has a value within `range`. */
export function listHealthDateBounds(database: Database, range: DateRange): StoredDateBounds[] {
  const { metric, dayDate } = healthSamples;
  return database
    .select({
      metric,
      firstDate: sql<LocalDate>`min(${dayDate})`,
      lastDate: sql<LocalDate>`max(${dayDate})`,
    })
    .from(healthSamples)
    .where(matchDateRange(dayDate, range))
    .groupBy(metric)
    .all();
}

export function findLatestHealthDate(database: Database, metric: HealthMetric): LocalDate | null {
  const row = database
    .select({ dayDate: healthSamples.dayDate })
    .from(healthSamples)
    .where(eq(healthSamples.metric, metric))
    .orderBy(desc(healthSamples.dayDate))
    .limit(1)
    .get();
  return row?.dayDate ?? null;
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
