import { recreateTables } from '@/lib/db/database';
import { runCommand, type Runtime } from '@/lib/state/runtime';

/** Returns the app to a fresh install. The entitlement is not in the database, so it stays. */
export function deleteAllData(runtime: Runtime): void {
  runCommand(runtime, ({ transaction }) => recreateTables(transaction));
}
