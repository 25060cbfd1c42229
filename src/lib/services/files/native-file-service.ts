import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import {
  FILE_TYPES,
  type FileService,
  type FileType,
  type GeneratedFile,
  type PageSize,
  PDF_MARGIN_PT,
} from './file-service';

const OUTPUT_DIRECTORY_NAME = 'Generated';
/** expo-print and expo-document-picker write to cache directories of their own. */
const CACHE_DIRECTORY_NAMES = [OUTPUT_DIRECTORY_NAME, 'Print', 'DocumentPicker'];

const PAGE_DIMENSIONS_PT: Record<PageSize, { width: number; height: number }> = {
  letter: { width: 612, height: 792 },
  a4: { width: 595, height: 842 },
};

const PAGE_MARGINS_PT = {
  top: PDF_MARGIN_PT,
  right: PDF_MARGIN_PT,
  bottom: PDF_MARGIN_PT,
  left: PDF_MARGIN_PT,
};

/** Runs a synchronous file operation so that its exception becomes a rejection. */
function runAsync<Result>(operation: () => Result): Promise<Result> {
  return Promise.resolve().then(operation);
}

/** Creates the output directory, and returns the file `fileName` in it, which does not exist. */
function prepareOutputFile(fileName: string): File {
  const directory = new Directory(Paths.cache, OUTPUT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  if (file.exists) file.delete();
  return file;
}

function writeOutputFile(
  fileName: string,
  type: FileType,
  content: string,
  encoding: 'utf8' | 'base64',
): GeneratedFile {
  const file = prepareOutputFile(fileName);
  file.create();
  file.write(content, { encoding });
  return { uri: file.uri, fileName, type };
}

function deleteCacheDirectories(): void {
  for (const name of CACHE_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}

export const nativeFileService: FileService = {
  renderPdf: async ({ html, fileName, pageSize }) => {
    const { uri } = await printToFileAsync({
      html,
      ...PAGE_DIMENSIONS_PT[pageSize],
      margins: PAGE_MARGINS_PT,
    });
    const file = prepareOutputFile(fileName);
    await new File(uri).move(file);
    return { uri: file.uri, fileName, type: 'pdf' };
  },
  captureView: async (view, fileName) => {
    // The default result is a temporary file outside the directories that the app deletes.
    const base64 = await captureRef({ current: view }, { format: 'png', result: 'base64' });
    return writeOutputFile(fileName, 'png', base64, 'base64');
  },
  writeTextFile: ({ text, fileName, type }) =>
    runAsync(() => writeOutputFile(fileName, type, text, 'utf8')),
  shareFile: ({ uri, type }) =>
    shareAsync(uri, { mimeType: FILE_TYPES[type].mimeType, UTI: FILE_TYPES[type].uti }),
  pickFile: async () => {
    // Mail and storage apps can change a file's MIME type, so the picker filters nothing out.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { sizeBytes: file.size, readText: () => file.text() };
  },
  deleteGeneratedFiles: () => runAsync(deleteCacheDirectories),
};
