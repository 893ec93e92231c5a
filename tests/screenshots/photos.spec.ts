import type { Page } from '@playwright/test';
import { PHOTO_CACHE_NAME } from '@dockleaf/dev/browserFileStore';
import {
  attachPhotos,
  drawRashJpeg,
  openPhotoLibrary,
  openRashEntry,
} from '../support/photo-preview-actions';
import { clickButton, reloadScreen, saveEntry } from '../support/preview-actions';
import { test } from '../support/preview-test';

async function attachFourPhotos(page: Page) {
  await attachPhotos(page, [
    await drawRashJpeg(page, 800, 600),
    await drawRashJpeg(page, 600, 800, '#DDA983'),
    await drawRashJpeg(page, 400, 400, '#C99169'),
    await drawRashJpeg(page, 400, 300, '#F1CDB3'),
  ]);
}

async function scrollToPhotos(page: Page) {
  await page
    .getByRole('heading', { name: 'Photos', exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

test.beforeEach(({ page }) => openRashEntry(page));

test('adding and viewing photos', async ({ page, captureScreen }) => {
  await scrollToPhotos(page);
  await captureScreen('photos-editor-empty');

  await attachFourPhotos(page);
  await scrollToPhotos(page);
  await captureScreen('photos-editor-full');

  await clickButton(page, 'Remove photo 4');
  await captureScreen('photos-remove-dialog');

  await clickButton(page, 'Remove');
  await openPhotoLibrary(page);
  await scrollToPhotos(page);
  await captureScreen('photos-editor-importing');

  await clickButton(page, 'Stop adding photos');
  await saveEntry(page);
  await captureScreen('photos-detail', { fullHeight: true });

  await clickButton(page, 'Photo 2 of 3');
  await captureScreen('photos-viewer');
});

test('denied permission and a failed import', async ({ page, captureScreen }) => {
  // Chromium denies every permission that is not in the list.
  await page.context().grantPermissions([]);
  await clickButton(page, 'Take photo');
  await page.getByText('Camera access is off').waitFor();
  await captureScreen('photos-permission-denied');

  await attachPhotos(page, [await drawRashJpeg(page, 400, 300), Buffer.from('not a JPEG')]);
  await captureScreen('photos-import-error');
});

test('missing and damaged files', async ({ page, captureScreen }) => {
  await attachFourPhotos(page);
  await saveEntry(page);
  await page.evaluate(async (cacheName) => {
    const cache = await caches.open(cacheName);
    const [, secondRequest, thirdRequest] = await cache.keys();
    await cache.delete(secondRequest!);
    await cache.put(thirdRequest!, new Response('not a JPEG'));
  }, PHOTO_CACHE_NAME);
  await reloadScreen(page);
  await page.getByRole('button', { name: 'Photo 3 of 4, Error' }).waitFor();
  await captureScreen('photos-detail-missing', { fullHeight: true });

  await clickButton(page, 'Photo 2 of 4, Missing');
  await captureScreen('photos-viewer-missing');

  await clickButton(page, 'Next photo');
  await page.getByText('This photo didn’t open').waitFor();
  await captureScreen('photos-viewer-damaged');
});
