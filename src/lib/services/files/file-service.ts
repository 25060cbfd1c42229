import type { View } from 'react-native';

export const FILE_TYPES = {
  pdf: { mimeType: 'application/pdf', uti: 'com.adobe.pdf' },
  png: { mimeType: 'image/png', uti: 'public.png' },
  csv: { mimeType: 'text/csv', uti: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', uti: 'public.json' },
} as const;
export type FileType = keyof typeof FILE_TYPES;

/** iOS takes the margin from the adapter. For Android, the HTML must set it in a `@page` rule. */
export const PDF_MARGIN_PT = 36;

/** For generating or reading a file. The share sheet and the picker wait for the user instead. */
export const FILE_TIMEOUT_MS = 30_000;

export type PageSize = 'letter' | 'a4';

export interface PdfRequest {
  html: string;
  fileName: string;
  pageSize: PageSize;
}

export interface TextFileRequest {
  text: string;
  fileName: string;
  type: 'csv' | 'json';
}

export interface GeneratedFile {
  uri: string;
  fileName: string;
  type: FileType;
}

export interface PickedFile {
  sizeBytes: number;
  readText: () => Promise<string>;
}

/** Every `fileName` includes its extension. A new file replaces an earlier one of the same name. */
export interface FileService {
  renderPdf: (request: PdfRequest) => Promise<GeneratedFile>;
  /** Writes a PNG. `view` must be laid out, with a background color and `collapsable={false}`. */
  captureView: (view: View, fileName: string) => Promise<GeneratedFile>;
  /** Writes `text` as UTF-8. */
  writeTextFile: (request: TextFileRequest) => Promise<GeneratedFile>;
  /** Opens the share sheet. Resolves when it closes, whether the user shared or cancelled. */
  shareFile: (file: GeneratedFile) => Promise<void>;
  /** Opens the system file picker. Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Deletes every generated file, and the app's copy of every picked file. */
  deleteGeneratedFiles: () => Promise<void>;
}
