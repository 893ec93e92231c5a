import type { FileStore } from '@dockleaf/core/platform/file-store';
import type { Printer } from '@dockleaf/core/platform/printer';
import { createFileObjectUrl } from './browserShareSheet';
import { createFakePrinter } from './fakePrinter';

const STAND_IN_NOTICE = `<style>
  .stand-in { position: sticky; bottom: 0; padding: 12px; background: #25302b; color: #fff; text-align: center; }
  @media print { .stand-in { display: none; } }
</style>
<aside class="stand-in">On a phone this report is a PDF. To get a PDF in the browser preview, print this page.</aside>`;

/** A browser cannot make a PDF without its print dialog, so the file holds the report as HTML. */
export function createBrowserPrinter(files: FileStore): Printer {
  const { printToFile } = createFakePrinter(files);
  return {
    printToFile: (html, layout) =>
      printToFile(html.replace('</body>', `${STAND_IN_NOTICE}</body>`), layout),
    async openPreview(uri) {
      const url = await createFileObjectUrl(files, uri, 'text/html');
      if (!window.open(url)) throw new Error(`The browser blocked the preview of uri ${uri}`);
    },
  };
}
