import { count, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { createRecord } from '@/lib/domain/collections';

import { INSERTION_ORDER } from './conditions';
import type { Database } from './database';
import * as schema from './schema';

export type TableName = keyof typeof schema;
export type TableRow<Name extends TableName> = (typeof schema)[Name]['$inferSelect'];
export type AllRows = { [Name in TableName]: TableRow<Name>[] };
export type RowCounts = Record<TableName, number>;

export const TABLE_NAMES = Object.keys(schema) as TableName[];

/** SQLite allows 32,766 variables in a statement, so a batch of this size can have 65 columns. */
const INSERT_BATCH_ROW_COUNT = 500;

/** Reads every table in insertion order, which several queries sort by. */
export function readAllRows(database: Database): AllRows {
  return createRecord(TABLE_NAMES, (name) =>
    database.select().from(schema[name]).orderBy(INSERTION_ORDER).all(),
  ) as AllRows;
}

export function countAllRows(database: Database): RowCounts {
  return createRecord(
    TABLE_NAMES,
    (name) => database.select({ rowCount: count() }).from(schema[name]).get()?.rowCount ?? 0,
  );
}

function insertRows(transaction: Database, table: SQLiteTable, rows: readonly object[]): void {
  for (let start = 0; start < rows.length; start += INSERT_BATCH_ROW_COUNT) {
    transaction
      .insert(table)
      .values(rows.slice(start, start + INSERT_BATCH_ROW_COUNT))
      .run();
  }
}

export function replaceAllRows(transaction: Database, rows: AllRows): void {
  // Checks foreign keys at the commit, so that the order of the tables does not matter.
  transaction.run(sql`PRAGMA defer_foreign_keys = ON`);
  for (const name of TABLE_NAMES) transaction.delete(schema[name]).run();
  for (const name of TABLE_NAMES) insertRows(transaction, schema[name], rows[name]);
}
