import type {
  FileService,
  GeneratedFile,
  PageSize,
  PickedFile,
} from '@/lib/services/files/file-service';

import { createPendingPromise, type ModalFake } from './fake-modes';

const MODES = ['work', 'fail', 'hang'] as const;

export interface RecordedFile extends GeneratedFile {
  /** The text of a text file, the HTML of a PDF, or an empty string for a captured view. */
  content: string;
  pageSize?: PageSize;
}

export interface FakeFiles extends FileService, ModalFake<(typeof MODES)[number]> {
  /** Handles each call in the "work" mode. The default keeps files in the fields below. */
  delegate: FileService;
  /** By URI. */
  generatedFiles: Map<string, RecordedFile>;
  sharedFiles: RecordedFile[];
  /** The result of the next `pickFile` call. Null means that the user cancels. */
  nextPickedFile: PickedFile | null;
}

export function createPickedFile(text: string): PickedFile {
  return {
    sizeBytes: new TextEncoder().encode(text).length,
    readText: () => Promise.resolve(text),
  };
}

export function createFakeFiles(): FakeFiles {
  function recordFile(fields: Omit<RecordedFile, 'uri'>): Promise<GeneratedFile> {
    const file = { ...fields, uri: `memory://${fields.fileName}` };
    fake.generatedFiles.set(file.uri, file);
    return Promise.resolve(file);
  }

  function applyMode<Result>(call: (delegate: FileService) => Promise<Result>): Promise<Result> {
    if (fake.mode === 'fail') return Promise.reject(new Error('The file operation failed'));
    return fake.mode === 'hang' ? createPendingPromise() : call(fake.delegate);
  }

  const inMemoryService: FileService = {
    renderPdf: ({ html, ...fields }) => recordFile({ ...fields, type: 'pdf', content: html }),
    captureView: (_view, fileName) => recordFile({ fileName, type: 'png', content: '' }),
    writeTextFile: ({ text, ...fields }) => recordFile({ ...fields, content: text }),
    shareFile: ({ uri }) => {
      const file = fake.generatedFiles.get(uri);
      if (!file) return Promise.reject(new Error(`No file exists at uri "${uri}"`));
      fake.sharedFiles.push(file);
      return Promise.resolve();
    },
    pickFile: () => {
      const file = fake.nextPickedFile;
      fake.nextPickedFile = null;
      return Promise.resolve(file);
    },
    deleteGeneratedFiles: () => {
      fake.generatedFiles.clear();
      return Promise.resolve();
    },
  };

  const fake: FakeFiles = {
    modes: MODES,
    mode: 'work',
    delegate: inMemoryService,
    generatedFiles: new Map(),
    sharedFiles: [],
    nextPickedFile: null,
    renderPdf: (request) => applyMode((delegate) => delegate.renderPdf(request)),
    captureView: (view, fileName) => applyMode((delegate) => delegate.captureView(view, fileName)),
    writeTextFile: (request) => applyMode((delegate) => delegate.writeTextFile(request)),
    shareFile: (file) => applyMode((delegate) => delegate.shareFile(file)),
    pickFile: () => applyMode((delegate) => delegate.pickFile()),
    deleteGeneratedFiles: () => applyMode((delegate) => delegate.deleteGeneratedFiles()),
  };
  return fake;
}
