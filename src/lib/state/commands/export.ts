import { readAllRows } from '@/lib/db/all-rows';
import { createCsvExport } from '@/lib/reports/export/csv-export';
import { type ExportType, getExportFileName } from '@/lib/reports/export/export-format';
import { createJsonExport } from '@/lib/reports/export/json-export';
import { shareTextFile } from '@/lib/services/files/share-text-file';
import { getUserState, type Runtime } from '@/lib/state/runtime';

/** Writes all of the user's data to a file of `type`, and opens the share sheet. */
export async function shareExport(
  { services, database, store }: Runtime,
  type: ExportType,
): Promise<void> {
  const state = store.getState();
  if (!state.access.export) throw new Error('shareExport requires access to the "export" feature');

  const { profile } = getUserState(state).records;
  const rows = readAllRows(database);
  const text =
    type === 'csv'
      ? createCsvExport(rows, profile)
      : createJsonExport(rows, profile, services.clock.getNow());
  await shareTextFile(services.files, {
    text,
    type,
    fileName: getExportFileName(type, state.today),
  });
}
