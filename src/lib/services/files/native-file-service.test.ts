import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { nativeFileService as files } from './native-file-service';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const PDF_REQUEST = {
  html: '<!doctype html>',
  fileName: 'Summary.pdf',
  pageSize: 'letter',
} as const;
const VIEW = {} as View;

function writeCacheFile(directoryName: string, text: string) {
  const file = new File(Paths.cache, directoryName, '5F0C1A');
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file.uri;
}

function setPickedText(text: string) {
  const asset = { uri: writeCacheFile('DocumentPicker', text), name: 'a.json', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
}

beforeEach(() => {
  for (const entry of Paths.cache.list()) entry.delete();
  jest.mocked(captureRef).mockResolvedValue('iVBORw==');
  jest
    .mocked(printToFileAsync)
    .mockImplementation(async () => ({ uri: writeCacheFile('Print', '%PDF'), numberOfPages: 1 }));
});

describe('renderPdf', () => {
  it.each([
    ['letter', 612, 792],
    ['a4', 595, 842],
  ] as const)('prints %s at %d by %d points with margins', async (pageSize, width, height) => {
    await files.renderPdf({ ...PDF_REQUEST, pageSize });

    expect(printToFileAsync).toHaveBeenLastCalledWith({
      html: '<!doctype html>',
      width,
      height,
      margins: { top: 36, right: 36, bottom: 36, left: 36 },
    });
  });

  it('moves the randomly named output to fileName', async () => {
    const { uri } = await files.renderPdf(PDF_REQUEST);

    expect(uri).toBe('file:///mock/cache/Generated/Summary.pdf');
    expect(await new File(uri).text()).toBe('%PDF');
  });

  it('renders the same fileName twice', async () => {
    await files.renderPdf(PDF_REQUEST);

    await expect(files.renderPdf(PDF_REQUEST)).resolves.toMatchObject({ fileName: 'Summary.pdf' });
  });
});

describe('captureView', () => {
  it('writes the decoded PNG bytes', async () => {
    const { uri } = await files.captureView(VIEW, 'Card.png');

    expect([...(await new File(uri).bytes())]).toEqual([0x89, 0x50, 0x4e, 0x47]);
  });
});

describe('writeTextFile', () => {
  it('replaces an earlier file of the same name', async () => {
    await files.writeTextFile({ text: 'a much longer text', fileName: 'a.csv', type: 'csv' });

    const { uri } = await files.writeTextFile({ text: '孫', fileName: 'a.csv', type: 'csv' });

    expect(await new File(uri).text()).toBe('孫');
  });

  it('rejects when the write throws', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('No space left on device');
    });

    const promise = files.writeTextFile({ text: '{}', fileName: 'a.json', type: 'json' });

    await expect(promise).rejects.toThrow('No space left on device');
  });
});

describe('shareFile', () => {
  it.each([
    ['pdf', 'application/pdf', 'com.adobe.pdf'],
    ['png', 'image/png', 'public.png'],
    ['csv', 'text/csv', 'public.comma-separated-values-text'],
    ['json', 'application/json', 'public.json'],
  ] as const)('shares %s as %s and %s', async (type, mimeType, UTI) => {
    await files.shareFile({ uri: 'file:///a', fileName: 'a', type });

    expect(shareAsync).toHaveBeenLastCalledWith('file:///a', { mimeType, UTI });
  });
});

describe('pickFile', () => {
  it('returns null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pickFile()).toBeNull();
  });

  it('returns the size in bytes when the picker reports none', async () => {
    setPickedText('孫と');

    expect(await files.pickFile()).toMatchObject({ sizeBytes: 6 });
  });

  it('reads the copy as UTF-8', async () => {
    setPickedText('孫と');

    const file = await files.pickFile();

    expect(await file?.readText()).toBe('孫と');
  });
});

describe('deleteGeneratedFiles', () => {
  it('deletes generated files, unfinished prints and picked copies', async () => {
    await files.renderPdf(PDF_REQUEST);
    await files.captureView(VIEW, 'Card.png');
    await files.writeTextFile({ text: '{}', fileName: 'a.json', type: 'json' });
    writeCacheFile('Print', '%PDF');
    setPickedText('{}');

    await files.deleteGeneratedFiles();

    expect(Paths.cache.list()).toEqual([]);
  });

  it('keeps the cache files of other modules', async () => {
    const uri = writeCacheFile('Fonts', 'font');

    await files.deleteGeneratedFiles();

    expect(new File(uri).exists).toBe(true);
  });
});
