import { getDocumentAsync } from 'expo-document-picker';
import type { DocumentPicker } from '@dockleaf/core/platform/document-picker';
import type { FileStore } from '@dockleaf/core/platform/file-store';
import { createFakeDocumentPicker } from './fakeDocumentPicker';

/** Opens the browser's file dialog, and copies the chosen file into `files`. */
export function createBrowserDocumentPicker(files: FileStore): DocumentPicker {
  const fakePicker = createFakeDocumentPicker(files);
  return {
    async pickDocument(mimeTypes) {
      const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
      const file = assets?.[0]?.file;
      fakePicker.setSelection(file ? new Uint8Array(await file.arrayBuffer()) : null);
      return fakePicker.pickDocument(mimeTypes);
    },
  };
}
