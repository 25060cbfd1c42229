import { recreateTables } from '@/lib/db/database';
import { ignoreRejection } from '@/lib/services/ignore-rejection';
import { runCommand, type Runtime } from '@/lib/state/runtime';

/**
 * Returns the app to a fresh install. The widgets and the reminder follow the state, so they are
 * cleared too. The entitlement is not in the database, so it stays.
 */
export function deleteAllData(runtime: Runtime): void {
  runCommand(runtime, ({ transaction }) => recreateTables(transaction));
  ignoreRejection(runtime.services.files.deleteGeneratedFiles());
}
