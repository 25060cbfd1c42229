import { getTableColumns } from 'drizzle-orm';

import type { Database } from '@/lib/db/database';
import { settings } from '@/lib/db/schema';
import { DEFAULT_SETTINGS } from '@/lib/domain/default-settings';
import type { Settings } from '@/lib/domain/entities';

const { id: idColumn, ...valueColumns } = getTableColumns(settings);

export function getSettings(database: Database): Settings {
  return database.select(valueColumns).from(settings).get() ?? DEFAULT_SETTINGS;
}

export function updateSettings(database: Database, changes: Partial<Settings>): void {
  database
    .insert(settings)
    .values({ id: 1, ...DEFAULT_SETTINGS, ...changes })
    .onConflictDoUpdate({ target: idColumn, set: changes })
    .run();
}
