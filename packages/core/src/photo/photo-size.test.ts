import { describe, expect, it } from 'vitest';
import { getStoredPhotoSize } from './photo-size';

describe('getStoredPhotoSize', () => {
  it.each([
    ['shrinks the width of a landscape photo', [4032, 3024], [1600, 1200]],
    ['shrinks the height of a portrait photo', [3024, 4032], [1200, 1600]],
    ['shrinks a photo that is one pixel too large', [1601, 900], [1600, 899]],
    ['keeps a photo at the limit', [1600, 1600], [1600, 1600]],
    ['does not enlarge a small photo', [640, 480], [640, 480]],
    ['keeps at least one pixel on the shorter side', [20_000, 2], [1600, 1]],
  ] as const)('%s', (_title, [width, height], expected) => {
    expect(getStoredPhotoSize({ width, height })).toEqual({
      width: expected[0],
      height: expected[1],
    });
  });
});
