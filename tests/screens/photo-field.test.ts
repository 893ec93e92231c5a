import { describe, expect, it, jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { CORRUPT_PHOTO } from '@dockleaf/dev/fakePhotoPicker';
import type { FakeServices } from '@dockleaf/dev/fakeServices';
import { APP_SETTINGS_URL } from '@dockleaf/dev/fakeUrlOpener';
import { readAllFiles, readPhotos, storeReactionWithPhotos } from '../support/photo-test-services';
import { launchApp, renderApp } from '../support/render-app';
import { createTestContext, readReactions } from '../support/test-services';
import { pressButton, pressButtonTwice, runExternalEvent } from '../support/user-actions';

async function openEditor(savedPhotos: string[] = []) {
  const services = await createTestContext();
  const { id } = await storeReactionWithPhotos(services, savedPhotos);
  await launchApp(services, `/reaction/${id}/edit`);
  return services;
}

async function readSavedPhotos(services: FakeServices) {
  const [reaction] = await readReactions(services);
  return readPhotos(services, reaction!.photoFileNames);
}

function countThumbnails() {
  return screen.queryAllByRole('button', { name: /^Photo \d of \d$/ }).length;
}

describe('adding photos', () => {
  it.each(['Take photo', 'Choose photos'])('saves the photo from "%s"', async (buttonName) => {
    const services = await openEditor(['arm']);

    await pressButton(buttonName);
    await pressButton('Save');

    expect(await readSavedPhotos(services)).toEqual(['arm', 'rash']);
    expect(countThumbnails()).toBe(2);
  });

  it('stops at four photos', async () => {
    const services = await openEditor(['1', '2']);
    services.photoPicker.selectedPhotos = ['3', '4', '5'];

    await pressButton('Choose photos');

    expect(countThumbnails()).toBe(4);
    expect(screen.queryByRole('button', { name: /Take photo|Choose photos/ })).toBeNull();
  });

  it('adds one photo on a double press', async () => {
    const services = await openEditor();

    await pressButtonTwice('Take photo');

    expect(readAllFiles(services)).toEqual(['rash']);
  });

  it('leaves the form unchanged when the picker is cancelled', async () => {
    const services = await openEditor();
    services.photoPicker.selectedPhotos = [];
    await pressButton('Choose photos');

    await pressButton('Cancel');

    expect(screen).toHavePathname('/');
  });

  it('shows an error when the picker fails', async () => {
    const services = await openEditor();
    jest.spyOn(services.photoPicker, 'pickPhotos').mockRejectedValue(new Error('No activity'));

    await pressButton('Take photo');

    expect(screen.getByRole('alert')).toHaveTextContent(/The camera didn’t work/);
  });

  it('says how many photos could not be added, and keeps the others', async () => {
    const services = await openEditor();
    services.photoPicker.selectedPhotos = [CORRUPT_PHOTO, 'arm', CORRUPT_PHOTO];

    await pressButton('Choose photos');

    expect(screen.getByRole('alert')).toHaveTextContent(/^2 photos couldn’t be added/);
    expect(countThumbnails()).toBe(1);
  });

  it('keeps the photo of a draft across a restart', async () => {
    const services = await renderApp({ initialUrl: '/reaction/new' });
    await pressButton('Take photo');

    await launchApp(services);
    await pressButton(/^Continue/);

    expect(countThumbnails()).toBe(1);
  });
});

describe('denied camera access', () => {
  async function denyCameraAccess() {
    const services = await openEditor();
    services.photoPicker.isCameraAllowed = false;
    await pressButton('Take photo');
    return services;
  }

  it('shows a notice', async () => {
    await denyCameraAccess();

    expect(screen.getByRole('alert')).toHaveTextContent(/Camera access is off/);
  });

  it('replaces the notice with the system settings', async () => {
    const services = await denyCameraAccess();

    await pressButton('Open settings');

    expect(services.urlOpener.openedUrls).toEqual([APP_SETTINGS_URL]);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('says so when the system settings do not open', async () => {
    const services = await denyCameraAccess();
    jest.spyOn(services.urlOpener, 'openAppSettings').mockRejectedValue(new Error('No activity'));

    await pressButton('Open settings');

    expect(screen.getByText(/^Settings didn’t open/)).toBeOnTheScreen();
  });
});

describe('removing photos', () => {
  it('deletes the removed photo on Save', async () => {
    const services = await openEditor(['arm', 'neck']);

    await pressButton('Remove photo 1');
    await pressButtonTwice('Remove');
    await pressButton('Save');

    expect(await readSavedPhotos(services)).toEqual(['neck']);
    expect(readAllFiles(services)).toEqual(['neck']);
  });

  it('keeps the removed photo and deletes the added one on Discard', async () => {
    const services = await openEditor(['arm']);
    await pressButton('Take photo');
    await pressButton('Remove photo 1');
    await pressButton('Remove');

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(readAllFiles(services)).toEqual(['arm']);
  });
});

describe('during an import', () => {
  async function startImport(photo = 'rash') {
    const services = await openEditor(['arm']);
    services.photoPicker.selectedPhotos = [photo];
    const resumeEncoding = services.photoPicker.pauseEncoding();
    await pressButton('Take photo');
    return { services, finishImport: () => runExternalEvent(resumeEncoding) };
  }

  it('shows progress and disables the buttons', async () => {
    await startImport();

    expect(screen.getByRole('progressbar', { name: 'Adding photos' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose photos' })).toBeDisabled();
  });

  it('completes Save when the photo is ready', async () => {
    const { services, finishImport } = await startImport();

    await pressButtonTwice('Save');
    await finishImport();

    expect(await readSavedPhotos(services)).toEqual(['arm', 'rash']);
    expect(screen.getByRole('button', { name: 'Log again' })).toBeOnTheScreen();
  });

  it('includes a change that is made while Save waits', async () => {
    const { services, finishImport } = await startImport();
    await pressButton('Save');

    await pressButton('Remove photo 1');
    await pressButton('Remove');
    await finishImport();

    expect(await readSavedPhotos(services)).toEqual(['rash']);
  });

  it('stays in the Editor when the import that Save waits for fails', async () => {
    const { finishImport } = await startImport(CORRUPT_PHOTO);

    await pressButton('Save');
    await finishImport();

    expect(screen.getByRole('alert')).toHaveTextContent(/^1 photo couldn’t be added/);
  });

  it('leaves no file and no draft after Discard', async () => {
    const { services, finishImport } = await startImport();

    await pressButton('Cancel');
    await pressButton('Discard');
    await finishImport();

    expect(readAllFiles(services)).toEqual(['arm']);
    expect(await services.connection.queryRows('SELECT * FROM reaction_drafts')).toEqual([]);
  });

  it('saves without the photo after the import is stopped', async () => {
    const { services, finishImport } = await startImport();

    await pressButton('Stop adding photos');
    await pressButton('Save');
    await finishImport();

    expect(screen.getByRole('button', { name: 'Log again' })).toBeOnTheScreen();
    expect(readAllFiles(services)).toEqual(['arm']);
  });
});
