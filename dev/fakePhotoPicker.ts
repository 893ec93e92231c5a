import type { FileStore } from '@dockleaf/core/platform/file-store';
import type { PhotoPicker } from '@dockleaf/core/platform/photo-picker';
import { createFailure, createSuccess } from '@dockleaf/core/result';
import { FAKE_CACHE_URI } from './fakeFileStore';

/** A fake photo is text. A picked copy starts with this, and an encoded copy does not. */
const EXIF_PREFIX = 'EXIF:';

/** `encodePhoto` rejects a photo with this content. */
export const CORRUPT_PHOTO = '';

export interface FakePhotoPicker extends PhotoPicker {
  isCameraAllowed: boolean;
  /** The content of each photo that the user picks. With none, the user cancels. */
  selectedPhotos: string[];
  /** Suspends `encodePhoto` after it has read its input, until the returned function is called. */
  pauseEncoding(): () => void;
}

export function createFakePhotoPicker(files: FileStore): FakePhotoPicker {
  let fileCount = 0;
  let encodingResumed = Promise.resolve();

  async function writeCacheFile(directory: string, content: string | Uint8Array): Promise<string> {
    fileCount += 1;
    const uri = `${FAKE_CACHE_URI}${directory}/${fileCount}.jpg`;
    await files.writeFile(uri, content);
    return uri;
  }

  const picker: FakePhotoPicker = {
    isCameraAllowed: true,
    selectedPhotos: ['rash'],
    pauseEncoding() {
      let resumeEncoding = (): void => {};
      encodingResumed = new Promise((resolve) => (resumeEncoding = resolve));
      return resumeEncoding;
    },
    async pickPhotos(source, maxCount) {
      if (source === 'camera' && !picker.isCameraAllowed) return createFailure('permission_denied');
      const photos = picker.selectedPhotos.slice(0, source === 'camera' ? 1 : maxCount);
      const writes = photos.map((photo) => writeCacheFile('ImagePicker', EXIF_PREFIX + photo));
      return createSuccess(await Promise.all(writes));
    },
    async encodePhoto(uri) {
      const pixels = await files.readBytes(uri, EXIF_PREFIX.length, Infinity);
      await encodingResumed;
      if (pixels.length === 0) throw new Error(`The file at uri ${uri} is not an image`);
      return writeCacheFile('ImageManipulator', pixels);
    },
  };
  return picker;
}
