/** Writes the SQL files in drizzle/ to one JSON file, which Metro and Jest import without a plugin. */
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { writeFileSync } from 'node:fs';

const migrations = readMigrationFiles({ migrationsFolder: 'drizzle' }).map(({ sql }) => sql);
writeFileSync('src/lib/db/migrations.json', `${JSON.stringify(migrations, null, 2)}\n`);
