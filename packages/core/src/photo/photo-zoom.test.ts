import { describe, expect, it } from 'vitest';
import { clampZoomOffset, INITIAL_ZOOM, MAX_ZOOM_SCALE, scaleZoom } from './photo-zoom';

const frameSize = { width: 400, height: 800 };
const center = { x: 200, y: 400 };

describe('scaleZoom', () => {
  it('keeps the pixel under the focus in place', () => {
    const zoom = scaleZoom({ scale: 2, x: 50, y: 0 }, 2, { x: 300, y: 300 }, frameSize);

    expect(zoom).toEqual({ scale: 4, x: 0, y: 100 });
  });

  it('stops at the maximum scale', () => {
    expect(scaleZoom(INITIAL_ZOOM, 10, center, frameSize).scale).toBe(MAX_ZOOM_SCALE);
  });

  it('does not make the photo smaller than its fitted size', () => {
    expect(scaleZoom(INITIAL_ZOOM, 0.5, center, frameSize).scale).toBe(1);
  });
});

describe('clampZoomOffset', () => {
  const photoSize = { width: 1600, height: 1200 };

  it('stops when an edge of the photo reaches the edge of the frame', () => {
    const zoom = clampZoomOffset({ scale: 4, x: 5000, y: -5000 }, photoSize, frameSize);

    expect(zoom).toEqual({ scale: 4, x: 600, y: -200 });
  });

  it('centers a side that is shorter than the frame', () => {
    const zoom = clampZoomOffset({ scale: 2, x: 30, y: 30 }, photoSize, frameSize);

    expect(zoom).toEqual({ scale: 2, x: 30, y: 0 });
  });
});
