import { sql } from 'drizzle-orm';
import { check, type CheckBuilder, type SQLiteColumn } from 'drizzle-orm/sqlite-core';

/** A CHECK constraint that `column` is null or from `min` to `max`. */
export function checkRange(column: SQLiteColumn, min: number, max: number): CheckBuilder {
  return check(`${column.name}_range`, sql`${column} BETWEEN ${min} AND ${max}`.inlineParams());
}

/** A CHECK constraint that `column` is null or one of the values of its `enum` option. */
export function checkEnum(column: SQLiteColumn): CheckBuilder {
  return check(`${column.name}_enum`, sql`${column} IN ${column.enumValues}`.inlineParams());
}
