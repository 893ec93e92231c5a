import type { PhotoSource } from '@dockleaf/core/platform/photo-picker';
import { createSuccess, type Result } from '@dockleaf/core/result';
import { applyTimeout } from '@dockleaf/core/timeout';
import type { ServiceContext } from './app-services';
import { discardFile } from './file-cleanup-service';

export const PHOTO_ENCODING_TIMEOUT_MS = 60_000;

export interface ImportedPhotos {
  /** New files in the `photos` directory, in the order of selection. */
  fileNames: string[];
  /** The number of picked photos that could not be stored. */
  failedCount: number;
}

/** Opens the camera or the library, and stores a re-encoded copy of each picked photo. */
export async function importPhotos(
  context: ServiceContext,
  source: PhotoSource,
  maxCount: number,
): Promise<Result<ImportedPhotos, 'permission_denied'>> {
  const pickResult = await context.photoPicker.pickPhotos(source, maxCount);
  if (!pickResult.ok) return pickResult;

  const fileNames: string[] = [];
  // One at a time, because each photo is decoded into memory at its full size.
  for (const pickedUri of pickResult.value) {
    try {
      fileNames.push(await storePhoto(context, pickedUri));
    } catch (error) {
      context.logError(error);
    }
    // For an unknown media type, Android returns the `content:` URI of the user's original.
    if (pickedUri.startsWith('file:')) await discardFile(context, pickedUri);
  }
  return createSuccess({ fileNames, failedCount: pickResult.value.length - fileNames.length });
}

/** Resolves to null when the file is missing. */
export async function loadPhotoUri(
  { files }: ServiceContext,
  fileName: string,
): Promise<string | null> {
  return files.getImageSource(files.getFileUri('photos', fileName));
}

async function storePhoto(context: ServiceContext, pickedUri: string): Promise<string> {
  const { files, photoPicker } = context;
  const fileName = `${context.generateId()}.jpg`;
  const encoding = photoPicker.encodePhoto(pickedUri);
  try {
    const encodedUri = await applyTimeout(encoding, PHOTO_ENCODING_TIMEOUT_MS);
    await files.moveFile(encodedUri, files.getFileUri('photos', fileName));
    return fileName;
  } catch (error) {
    // Not awaited, because after a timeout the encoded file is written later or never.
    encoding.then((encodedUri) => discardFile(context, encodedUri), context.logError);
    throw error;
  }
}
