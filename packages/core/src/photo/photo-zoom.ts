import type { Size } from './photo-size';

export const MAX_ZOOM_SCALE = 4;

/** `x` and `y` are the offset of the photo's center from the center of the frame. */
export interface PhotoZoom {
  scale: number;
  x: number;
  y: number;
}

/** At scale 1 the whole photo fits in the frame. */
export const INITIAL_ZOOM: PhotoZoom = { scale: 1, x: 0, y: 0 };

// The functions are worklets because gesture callbacks run on the UI thread.

/** Multiplies the scale by `factor`, and keeps the pixel under `focus` in place. */
export function scaleZoom(
  zoom: PhotoZoom,
  factor: number,
  focus: { x: number; y: number },
  frameSize: Size,
): PhotoZoom {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_ZOOM_SCALE);
  const focusX = focus.x - frameSize.width / 2;
  const focusY = focus.y - frameSize.height / 2;
  return {
    scale,
    x: focusX + ((zoom.x - focusX) * scale) / zoom.scale,
    y: focusY + ((zoom.y - focusY) * scale) / zoom.scale,
  };
}

/** Limits the offset, so that no edge of the photo can be dragged into the frame. */
export function clampZoomOffset(zoom: PhotoZoom, photoSize: Size, frameSize: Size): PhotoZoom {
  'worklet';
  const fitScale = Math.min(frameSize.width / photoSize.width, frameSize.height / photoSize.height);
  const maxX = Math.max(0, photoSize.width * fitScale * zoom.scale - frameSize.width) / 2;
  const maxY = Math.max(0, photoSize.height * fitScale * zoom.scale - frameSize.height) / 2;
  return {
    scale: zoom.scale,
    x: Math.min(Math.max(zoom.x, -maxX), maxX),
    y: Math.min(Math.max(zoom.y, -maxY), maxY),
  };
}
