import type { FileStore } from '@dockleaf/core/platform/file-store';
import type { PageLayout, Printer } from '@dockleaf/core/platform/printer';
import { FAKE_CACHE_URI } from './fakeFileStore';

export interface FakePrinter extends Printer {
  printJobs: { html: string; layout: PageLayout }[];
  previewedUris: string[];
}

/** Its "PDF" file holds the HTML that was printed. */
export function createFakePrinter(files: FileStore): FakePrinter {
  const printJobs: FakePrinter['printJobs'] = [];
  const previewedUris: string[] = [];
  return {
    printJobs,
    previewedUris,
    async printToFile(html, layout) {
      printJobs.push({ html, layout });
      const uri = `${FAKE_CACHE_URI}Print/${printJobs.length}.pdf`;
      await files.writeFile(uri, html);
      return uri;
    },
    async openPreview(uri) {
      if ((await files.getFileSize(uri)) === null) throw new Error(`No PDF exists at uri ${uri}`);
      previewedUris.push(uri);
    },
  };
}
