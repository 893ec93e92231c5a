import { expect, type Page } from '@playwright/test';
import { PHOTO_CACHE_NAME } from '@dockleaf/dev/browserFileStore';
import { clickButton, clickRadio, openJournal } from './preview-actions';

/** The web build of the image manipulator resizes in JavaScript. */
const IMPORT_TIMEOUT_MS = 120_000;

export async function openRashEntry(page: Page) {
  await openJournal(page);
  await clickButton(page, 'Add');
  await clickRadio(page, /^Severity 3/);
  await clickButton(page, 'Food');
  await clickButton(page, 'Rash');
}

/** Draws an arm with a rash. A blue sleeve covers the left edge, which shows the orientation. */
export async function drawRashJpeg(page: Page, width: number, height: number, skin = '#E9BC9B') {
  const dataUrl = await page.evaluate(
    (options) => {
      const canvas = Object.assign(document.createElement('canvas'), options.size);
      const context = canvas.getContext('2d')!;
      function drawEllipse(color: string, x: number, y: number, radiusX: number, radiusY: number) {
        context.fillStyle = color;
        context.beginPath();
        context.ellipse(x, y, radiusX, radiusY, -0.2, 0, 2 * Math.PI);
        context.fill();
      }

      context.scale(canvas.width / 100, canvas.height / 100);
      drawEllipse('#D9DED6', 50, 50, 100, 100);
      drawEllipse(options.skin, 40, 52, 120, 32);
      for (let index = 1; index < 36; index += 1) {
        const distance = 4.4 * Math.sqrt(index);
        const x = 57 + distance * Math.cos(index * 2.4);
        const y = 49 + 0.8 * distance * Math.sin(index * 2.4);
        drawEllipse('#C8463C55', x, y, 1.4 + (index % 4) * 0.6, 1.5 + (index % 3) * 0.7);
      }
      drawEllipse('#3B5B8C', 0, 58, 16, 44);
      return canvas.toDataURL('image/jpeg');
    },
    { size: { width, height }, skin },
  );
  return Buffer.from(dataUrl.split(',')[1]!, 'base64');
}

function getImportIndicator(page: Page) {
  return page.getByRole('progressbar', { name: 'Adding photos' });
}

/** The import stays pending until files are set on the returned chooser. */
export async function openPhotoLibrary(page: Page) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose photos');
  await getImportIndicator(page).waitFor();
  return fileChooser;
}

export async function attachPhotos(page: Page, jpegs: Buffer[]) {
  const fileChooser = await openPhotoLibrary(page);
  await fileChooser.setFiles(
    jpegs.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
  await expect(getImportIndicator(page)).toBeHidden({ timeout: IMPORT_TIMEOUT_MS });
}

/** Returns the content of each photo that the preview keeps across a reload. */
export async function readStoredPhotos(page: Page) {
  const byteArrays = await page.evaluate(async (cacheName) => {
    const responses = await (await caches.open(cacheName)).matchAll();
    const buffers = await Promise.all(responses.map((response) => response.arrayBuffer()));
    return buffers.map((buffer) => [...new Uint8Array(buffer)]);
  }, PHOTO_CACHE_NAME);
  return byteArrays.map((bytes) => Buffer.from(bytes));
}
