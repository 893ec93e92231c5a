import { randomUUID } from 'expo-crypto';
import { photoPickerAdapter } from '@/adapters/photo-picker-adapter';
import type { FileStore } from '@dockleaf/core/platform/file-store';
import type { PhotoPicker } from '@dockleaf/core/platform/photo-picker';
import { createFailure, createSuccess } from '@dockleaf/core/result';
import { FAKE_CACHE_URI } from './fakeFileStore';

/**
 * Runs the real adapter on the web builds of its modules. Those ignore the camera permission and
 * the selection limit, and return `blob:` URLs instead of files.
 */
export function createBrowserPhotoPicker(files: FileStore): PhotoPicker {
  return {
    async pickPhotos(source, maxCount) {
      if (source === 'camera') {
        const permission = await navigator.permissions.query({ name: 'camera' });
        if (permission.state === 'denied') return createFailure('permission_denied');
      }
      const result = await photoPickerAdapter.pickPhotos(source, maxCount);
      return result.ok ? createSuccess(result.value.slice(0, maxCount)) : result;
    },
    async encodePhoto(uri) {
      const response = await fetch(await photoPickerAdapter.encodePhoto(uri));
      const encodedUri = `${FAKE_CACHE_URI}ImageManipulator/${randomUUID()}.jpg`;
      await files.writeFile(encodedUri, new Uint8Array(await response.arrayBuffer()));
      return encodedUri;
    },
  };
}
