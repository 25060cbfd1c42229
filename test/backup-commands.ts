import { pickBackup, restoreBackup, shareBackup } from '@/lib/state/commands/backup';
import { createPickedFile } from '@dev/fake-files';

import type { TestRuntime } from './test-runtime';

export async function saveBackupText(runtime: TestRuntime) {
  await shareBackup(runtime);
  return runtime.services.files.sharedFiles.at(-1)?.content ?? '';
}

export function pickBackupText(runtime: TestRuntime, text: string) {
  runtime.services.files.nextPickedFile = createPickedFile(text);
  return pickBackup(runtime);
}

export async function restoreBackupText(runtime: TestRuntime, text: string) {
  const result = await pickBackupText(runtime, text);
  if (!result?.ok)
    throw new Error(`text must be a valid backup, received ${JSON.stringify(result)}`);
  restoreBackup(runtime, result.backup);
}
