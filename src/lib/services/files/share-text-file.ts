import { applyTimeout } from '@/lib/services/timeout';

import { FILE_TIMEOUT_MS, type FileService, type TextFileRequest } from './file-service';

export async function shareTextFile(files: FileService, request: TextFileRequest): Promise<void> {
  await files.shareFile(await applyTimeout(files.writeTextFile(request), FILE_TIMEOUT_MS));
}
