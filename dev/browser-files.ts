import { getDocumentAsync } from 'expo-document-picker';
import { captureRef } from 'react-native-view-shot';

import { FILE_TYPES, type FileService } from '@/lib/services/files/file-service';

/** Downloads a file in place of sharing it. A PDF downloads as its HTML, which a browser can print. */
export function createBrowserFileService(): FileService {
  const objectUrls: string[] = [];

  function createObjectUrl(text: string, mimeType: string): string {
    const url = URL.createObjectURL(new Blob([text], { type: mimeType }));
    objectUrls.push(url);
    return url;
  }

  return {
    renderPdf: ({ html, fileName }) =>
      Promise.resolve({ uri: createObjectUrl(html, 'text/html'), fileName, type: 'pdf' }),
    captureView: async (view, fileName) => {
      const uri = await captureRef({ current: view }, { format: 'png', result: 'data-uri' });
      return { uri, fileName, type: 'png' };
    },
    writeTextFile: ({ text, fileName, type }) =>
      Promise.resolve({ uri: createObjectUrl(text, FILE_TYPES[type].mimeType), fileName, type }),
    shareFile: ({ uri, fileName, type }) => {
      const link = document.createElement('a');
      link.href = uri;
      link.download = type === 'pdf' ? `${fileName}.html` : fileName;
      link.click();
      return Promise.resolve();
    },
    pickFile: async () => {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      return file ? { sizeBytes: file.size, readText: () => file.text() } : null;
    },
    deleteGeneratedFiles: () => {
      for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
      return Promise.resolve();
    },
  };
}
