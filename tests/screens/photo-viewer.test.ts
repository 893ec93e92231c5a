import { afterEach, describe, expect, it, jest } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler } from 'react-native';
import { readAllFiles, storeReactionWithPhotos, writePhoto } from '../support/photo-test-services';
import { launchApp } from '../support/render-app';
import { createTestContext, type TestOptions } from '../support/test-services';
import { pressButton, resumeAppAfter, runExternalEvent } from '../support/user-actions';

afterEach(() => void jest.spyOn(BackHandler, 'addEventListener').mockRestore());

async function openDetail(photos: string[], options?: TestOptions) {
  const services = await createTestContext(options);
  const { id } = await storeReactionWithPhotos(services, photos);
  await launchApp(services, `/reaction/${id}`);
  return services;
}

/** Returns null when the viewer shows no photo. */
function readViewedPhoto() {
  const image = screen.queryByRole('img', { name: /^Photo/ });
  return image && Buffer.from(image.props.source.uri.split(',')[1], 'base64').toString();
}

describe('the viewer', () => {
  it('opens the pressed thumbnail', async () => {
    await openDetail(['arm', 'neck']);

    await pressButton('Photo 2 of 2');

    expect(readViewedPhoto()).toBe('neck');
  });

  it('opens after the subscription has lapsed', async () => {
    await openDetail(['arm'], { billingState: 'lapsed' });

    await pressButton('Photo 1 of 1');

    expect(readViewedPhoto()).toBe('arm');
  });

  it.each([
    ['Previous photo', 'arm'],
    ['Next photo', 'leg'],
  ])('moves on "%s" and stops at the end', async (buttonName, expected) => {
    await openDetail(['arm', 'neck', 'leg']);
    await pressButton('Photo 2 of 3');

    await pressButton(buttonName);

    expect(readViewedPhoto()).toBe(expected);
    expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
  });

  it('closes on Close', async () => {
    await openDetail(['arm']);
    await pressButton('Photo 1 of 1');

    await pressButton('Close');

    expect(readViewedPhoto()).toBeNull();
  });

  it('closes on Android back and stays on Detail', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await openDetail(['arm']);
    await pressButton('Photo 1 of 1');

    // Android calls the most recently added listener first.
    await runExternalEvent(addEventListener.mock.lastCall![1] as () => boolean);

    expect(readViewedPhoto()).toBeNull();
    expect(screen.getByRole('button', { name: 'Log again' })).toBeOnTheScreen();
  });

  it('does not cover a screen that a link opens', async () => {
    await openDetail(['arm']);
    await pressButton('Photo 1 of 1');

    await runExternalEvent(() => router.navigate('/reaction/new'));

    expect(readViewedPhoto()).toBeNull();
  });
});

describe('an unavailable photo', () => {
  it('is labeled as missing, and the viewer explains why', async () => {
    const services = await openDetail(['arm']);
    services.files.contentsByUri.clear();
    await resumeAppAfter(services, 0);

    await pressButton('Photo 1 of 1, Missing');

    expect(screen.getByText('This photo is missing')).toBeOnTheScreen();
  });

  it('shows an error when its file cannot be decoded', async () => {
    await openDetail(['arm']);
    await pressButton('Photo 1 of 1');

    await runExternalEvent(() => fireEvent(screen.getByRole('img', { name: /^Photo/ }), 'error'));

    expect(screen.getByText('This photo didn’t open')).toBeOnTheScreen();
  });

  it('opens on Retry after the file store failed', async () => {
    const services = await openDetail(['arm']);
    const getImageSource = jest.spyOn(services.files, 'getImageSource');
    getImageSource.mockRejectedValue(new Error('EIO'));
    await pressButton('Photo 1 of 1');
    getImageSource.mockRestore();

    await pressButton('Retry');

    expect(readViewedPhoto()).toBe('arm');
  });
});

describe('file lifetime', () => {
  it('opens an attached photo after its original and the cache are deleted', async () => {
    const services = await openDetail([]);
    await pressButton('Edit');
    await pressButton('Choose photos');
    await pressButton('Save');

    services.photoPicker.selectedPhotos = [];
    await services.files.deleteTemporaryFiles();
    await launchApp(services);
    await pressButton(/^Pollen, Today/);
    await pressButton('Photo 1 of 1');

    expect(readViewedPhoto()).toBe('rash');
  });

  it('deletes the photos with their reaction', async () => {
    const services = await openDetail(['arm', 'neck']);

    await pressButton('Delete');
    await pressButton('Delete reaction');

    expect(readAllFiles(services)).toEqual([]);
  });

  it('deletes temporary files and orphaned photos at launch', async () => {
    const services = await createTestContext();
    await storeReactionWithPhotos(services, ['arm']);
    await writePhoto(services, 'orphan');
    await services.photoPicker.pickPhotos('camera', 1);

    await launchApp(services);

    expect(readAllFiles(services)).toEqual(['arm']);
  });

  it('shows the Journal while the launch cleanup hangs', async () => {
    const services = await createTestContext();
    await storeReactionWithPhotos(services, ['arm']);
    services.files.listFileNames = () => new Promise(() => {});
    services.files.deleteTemporaryFiles = () => new Promise(() => {});

    await launchApp(services);

    expect(screen.getByRole('button', { name: /^Pollen, Today/ })).toBeOnTheScreen();
  });
});
