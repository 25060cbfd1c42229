import { and, gte, lt, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { type DateRange, parseLocalDate } from '@/lib/domain/calendar';

/** Orders rows by insertion, which a changed clock does not affect. */
export const INSERTION_ORDER = sql`rowid`;

export function matchDateRange(
  dateColumn: SQLiteColumn,
  { start, end }: DateRange,
): SQL | undefined {
  return and(gte(dateColumn, start), end ? lt(dateColumn, end) : undefined);
}

export function matchTimestampRange(
  timestampColumn: SQLiteColumn,
  { start, end }: DateRange,
): SQL | undefined {
  return and(
    gte(timestampColumn, parseLocalDate(start).getTime()),
    end ? lt(timestampColumn, parseLocalDate(end).getTime()) : undefined,
  );
}
