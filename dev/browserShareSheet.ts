import type { FileStore } from '@dockleaf/core/platform/file-store';
import type { ShareSheet } from '@dockleaf/core/platform/share-sheet';

/** Turns a shared file into a download. */
export function createBrowserShareSheet(files: FileStore): ShareSheet {
  return {
    async shareFile(uri, mimeType) {
      // A "PDF" from `browserPrinter` holds HTML, and opens only under that type and extension.
      const downloadType = mimeType.replace('application/pdf', 'text/html');
      const fileName = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
      const link = document.createElement('a');
      link.href = await createFileObjectUrl(files, uri, downloadType);
      link.download = fileName.replace(/\.pdf$/, '.html');
      link.click();
    },
  };
}

export async function createFileObjectUrl(
  files: FileStore,
  uri: string,
  mimeType: string,
): Promise<string> {
  const bytes = await files.readBytes(uri, 0, Infinity);
  return URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
}
