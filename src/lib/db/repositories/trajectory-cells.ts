import type { Database } from '@/lib/db/database';
import { trajectoryCells } from '@/lib/db/schema';

export function replaceTrajectoryCells(
  database: Database,
  cells: (typeof trajectoryCells.$inferInsert)[],
): void {
  database.delete(trajectoryCells).run();
  if (cells.length > 0) database.insert(trajectoryCells).values(cells).run();
}
