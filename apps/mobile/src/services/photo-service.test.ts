import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { photoFileNamesSchema } from '@dockleaf/core/reaction/reaction-schema';
import { createSuccess } from '@dockleaf/core/result';
import { CORRUPT_PHOTO } from '@dockleaf/dev/fakePhotoPicker';
import { readAllFiles, readPhotos } from '../../../../tests/support/photo-test-services';
import { createTestContext, type TestContext } from '../../../../tests/support/test-services';
import { importPhotos, loadPhotoUri, PHOTO_ENCODING_TIMEOUT_MS } from './photo-service';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

afterEach(() => vi.useRealTimers());

async function importFromLibrary(selectedPhotos: string[]) {
  context.photoPicker.selectedPhotos = selectedPhotos;
  const result = await importPhotos(context, 'library', 4);
  if (!result.ok) throw new Error(`importPhotos failed with code ${result.code}`);
  return result.value;
}

describe('importPhotos', () => {
  it('stores the re-encoded photos in the order of selection', async () => {
    const { fileNames } = await importFromLibrary(['neck', 'arm']);

    expect(readPhotos(context, fileNames)).toEqual(['neck', 'arm']);
  });

  it('returns names that a reaction accepts', async () => {
    const { fileNames } = await importFromLibrary(['arm']);

    expect(photoFileNamesSchema.parse(fileNames)).toHaveLength(1);
  });

  it('leaves no copy in the cache', async () => {
    await importFromLibrary(['arm']);

    expect(readAllFiles(context)).toEqual(['arm']);
  });

  it('reports no failure when the user cancels', async () => {
    expect(await importFromLibrary([])).toEqual({ fileNames: [], failedCount: 0 });
  });

  it('fails with permission_denied when the camera is not allowed', async () => {
    context.photoPicker.isCameraAllowed = false;

    const result = await importPhotos(context, 'camera', 4);

    expect(result).toEqual({ ok: false, code: 'permission_denied' });
  });

  it('keeps the other photos when one cannot be re-encoded', async () => {
    const { fileNames, failedCount } = await importFromLibrary(['neck', CORRUPT_PHOTO, 'arm']);

    expect(readPhotos(context, fileNames)).toEqual(['neck', 'arm']);
    expect(failedCount).toBe(1);
  });

  it('deletes the picked copy when re-encoding fails', async () => {
    await importFromLibrary([CORRUPT_PHOTO]);

    expect(readAllFiles(context)).toEqual([]);
  });

  it('deletes both cached copies when the move fails', async () => {
    vi.spyOn(context.files, 'moveFile').mockRejectedValue(new Error('ENOSPC'));

    expect(await importFromLibrary(['arm'])).toEqual({ fileNames: [], failedCount: 1 });
    expect(readAllFiles(context)).toEqual([]);
  });

  it('keeps the photo when the picked copy cannot be deleted', async () => {
    vi.spyOn(context.files, 'deleteFile').mockRejectedValue(new Error('EBUSY'));

    const { fileNames } = await importFromLibrary(['arm']);

    expect(readPhotos(context, fileNames)).toEqual(['arm']);
  });

  it('does not delete the original behind a content URI', async () => {
    const pickResult = createSuccess(['content://documents/1']);
    vi.spyOn(context.photoPicker, 'pickPhotos').mockResolvedValue(pickResult);
    const deleteFile = vi.spyOn(context.files, 'deleteFile');

    await importPhotos(context, 'library', 4);

    expect(deleteFile).not.toHaveBeenCalled();
  });

  describe('when re-encoding exceeds the timeout', () => {
    async function importPastTimeout() {
      vi.useFakeTimers();
      const resumeEncoding = context.photoPicker.pauseEncoding();
      const pendingImport = importFromLibrary(['arm']);
      await vi.advanceTimersByTimeAsync(PHOTO_ENCODING_TIMEOUT_MS);
      return { importedPhotos: await pendingImport, resumeEncoding };
    }

    it('counts the photo as failed', async () => {
      const { importedPhotos } = await importPastTimeout();

      expect(importedPhotos).toEqual({ fileNames: [], failedCount: 1 });
    });

    it('deletes the file that is written later', async () => {
      const { resumeEncoding } = await importPastTimeout();

      resumeEncoding();
      await vi.runAllTimersAsync();

      expect(readAllFiles(context)).toEqual([]);
    });
  });
});

describe('loadPhotoUri', () => {
  it('resolves to null for a missing file', async () => {
    expect(await loadPhotoUri(context, 'missing.jpg')).toBeNull();
  });
});
