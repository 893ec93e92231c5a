import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { getStoredPhotoSize } from '@dockleaf/core/photo/photo-size';
import type { PhotoPicker } from '@dockleaf/core/platform/photo-picker';
import { createFailure, createSuccess } from '@dockleaf/core/result';

/** At `quality: 1` the picker copies the file, so the photo is compressed only once. */
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };
const JPEG_QUALITY = 0.8;

export const photoPickerAdapter: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    if (source === 'camera') {
      const { granted } = await requestCameraPermissionsAsync();
      if (!granted) return createFailure('permission_denied');
      return createSuccess(listAssetUris(await launchCameraAsync(PICKER_OPTIONS)));
    }
    // The system photo picker runs outside the app, so it needs no library permission.
    const result = await launchImageLibraryAsync({
      ...PICKER_OPTIONS,
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
    });
    return createSuccess(listAssetUris(result));
  },

  async encodePhoto(uri) {
    const context = ImageManipulator.manipulate(uri);
    // A decoded photo takes 50 MB or more, which must not wait for garbage collection.
    try {
      // Decoding applies the EXIF orientation, so this size is that of the upright photo.
      const original = await context.renderAsync();
      const size = getStoredPhotoSize(original);
      original.release();

      const resized = await context.resize(size).renderAsync();
      const result = await resized
        .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
        .finally(() => resized.release());
      return result.uri;
    } finally {
      context.release();
    }
  },
};

function listAssetUris(result: ImagePickerResult): string[] {
  return result.canceled ? [] : result.assets.map((asset) => asset.uri);
}
