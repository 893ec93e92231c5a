import type { DocumentPicker } from '@dockleaf/core/platform/document-picker';
import type { FileStore } from '@dockleaf/core/platform/file-store';
import { FAKE_CACHE_URI } from './fakeFileStore';

export interface FakeDocumentPicker extends DocumentPicker {
  /** Sets the file that the user chooses from now on. With null, the user cancels. */
  setSelection(content: Uint8Array | null): void;
}

export function createFakeDocumentPicker(files: FileStore): FakeDocumentPicker {
  let selection: Uint8Array | null = null;
  let copyCount = 0;
  return {
    setSelection(content) {
      selection = content;
    },
    async pickDocument() {
      if (selection === null) return null;
      copyCount += 1;
      const uri = `${FAKE_CACHE_URI}DocumentPicker/${copyCount}.zip`;
      await files.writeFile(uri, selection);
      return uri;
    },
  };
}
