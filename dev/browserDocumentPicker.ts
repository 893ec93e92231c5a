import type { DocumentPicker } from '@dockleaf/core/platform/document-picker';
import type { FileStore } from '@dockleaf/core/platform/file-store';

export function createBrowserDocumentPicker(files: FileStore): DocumentPicker {
  return {};
}
