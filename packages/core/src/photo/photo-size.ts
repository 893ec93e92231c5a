const MAX_PHOTO_SIDE_PX = 1600;

export interface Size {
  width: number;
  height: number;
}

/** Shrinks the longer side to `MAX_PHOTO_SIDE_PX`. A smaller photo keeps its size. */
export function getStoredPhotoSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
