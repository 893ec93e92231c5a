import type { Result } from '../result';

export type PhotoSource = 'camera' | 'library';

export interface PhotoPicker {
  /**
   * Resolves to the URIs of at most `maxCount` photos, or to none when the user cancels. Each
   * `file:` URI is a copy in the cache that can hold EXIF data. Only the camera needs permission.
   */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<Result<string[], 'permission_denied'>>;
  /**
   * Writes an upright JPEG without EXIF data to the cache, sized by `getStoredPhotoSize`, and
   * resolves to its URI. Rejects when the file at `uri` is not an image.
   */
  encodePhoto(uri: string): Promise<string>;
}
