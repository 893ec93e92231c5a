import { expect, type Page } from '@playwright/test';
import {
  attachPhotos,
  drawRashJpeg,
  openRashEntry,
  readStoredPhotos,
} from '../support/photo-preview-actions';
import { clickButton, reloadScreen, saveEntry } from '../support/preview-actions';
import { test } from '../support/preview-test';

const JPEG_START_LENGTH = 2;
const EXIF_SEGMENT = Buffer.from(
  [
    'ffe1 0040 457869660000', // APP1 marker, segment length, "Exif"
    '4d4d 002a 00000008 0002', // Big-endian TIFF header, 2 entries
    '0112 0003 00000001 00060000', // Orientation 6: rotate 90° clockwise
    '8825 0004 00000001 00000026 00000000', // Offset of the GPS directory
    '0001 0001 0002 00000002 4e000000 00000000', // GPSLatitudeRef "N"
  ]
    .join('')
    .replaceAll(' ', ''),
  'hex',
);

/** Saves a reaction with a photo that a camera stored sideways, then reloads the page. */
async function saveRotatedPhoto(page: Page, width: number, height: number) {
  const jpeg = await drawRashJpeg(page, width, height);
  const parts = [
    jpeg.subarray(0, JPEG_START_LENGTH),
    EXIF_SEGMENT,
    jpeg.subarray(JPEG_START_LENGTH),
  ];
  await attachPhotos(page, [Buffer.concat(parts)]);
  await saveEntry(page);
  await reloadScreen(page);
}

function getViewedPhoto(page: Page) {
  return page.getByRole('dialog').locator('img');
}

async function decodeSavedPhoto(page: Page) {
  await clickButton(page, 'Photo 1 of 1');
  return getViewedPhoto(page).evaluate(async (image: HTMLImageElement) => {
    await image.decode();
    const { naturalWidth: width, naturalHeight: height } = image;
    const context = new OffscreenCanvas(width, height).getContext('2d')!;
    context.drawImage(image, 0, 0);
    const [red, , blue] = context.getImageData(width / 2, 10, 1, 1).data;
    return { width, height, isSleeveAtTop: blue! > red! + 50 };
  });
}

test.beforeEach(({ page }) => openRashEntry(page));

test('a large rotated photo is upright and resized after a reload', async ({ page }) => {
  await saveRotatedPhoto(page, 3200, 2400);

  expect(await decodeSavedPhoto(page)).toEqual({ width: 1200, height: 1600, isSleeveAtTop: true });
});

test('a small photo is not enlarged', async ({ page }) => {
  await saveRotatedPhoto(page, 400, 300);

  expect(await decodeSavedPhoto(page)).toMatchObject({ width: 300, height: 400 });
});

test('a stored photo has no EXIF data', async ({ page }) => {
  await saveRotatedPhoto(page, 400, 300);

  const photos = await readStoredPhotos(page);

  expect(photos.map((photo) => photo.includes('Exif'))).toEqual([false]);
});

test('deleting a reaction deletes its stored photo', async ({ page }) => {
  await saveRotatedPhoto(page, 400, 300);

  await clickButton(page, 'Delete');
  await clickButton(page, 'Delete reaction');

  await expect.poll(() => readStoredPhotos(page)).toEqual([]);
});

test.describe('viewer gestures', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test.beforeEach(async ({ page }) => {
    const jpeg = await drawRashJpeg(page, 400, 300);
    await attachPhotos(page, [jpeg, jpeg]);
    await clickButton(page, 'Photo 1 of 2');
    await expect.poll(() => getViewedPhoto(page).boundingBox()).toMatchObject({ x: 0, width: 390 });
  });

  async function dragLeft(page: Page) {
    await page.mouse.move(380, 420);
    await page.mouse.down();
    await page.mouse.move(10, 420, { steps: 20 });
    await page.mouse.up();
  }

  async function zoomIn(page: Page) {
    await page.mouse.dblclick(195, 420);
    await expect.poll(() => getViewedPhoto(page).boundingBox()).toMatchObject({ width: 975 });
  }

  test('a swipe shows the next photo', async ({ page }) => {
    await dragLeft(page);

    await expect(page.getByRole('heading', { name: 'Photo 2 of 2' })).toBeVisible();
  });

  test('a drag moves a zoomed photo up to its edge', async ({ page }) => {
    await zoomIn(page);

    await dragLeft(page);

    await expect.poll(() => getViewedPhoto(page).boundingBox()).toMatchObject({ x: 390 - 975 });
  });
});
