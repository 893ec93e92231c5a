import type { FileStore } from '@dockleaf/core/platform/file-store';
import type { ShareSheet } from '@dockleaf/core/platform/share-sheet';

/** Turns a shared file into a download. */
export function createBrowserShareSheet(files: FileStore): ShareSheet {
  return {
    async shareFile(uri, mimeType) {
      const bytes = await files.readBytes(uri, 0, Infinity);
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
      link.download = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
      link.click();
    },
  };
}
