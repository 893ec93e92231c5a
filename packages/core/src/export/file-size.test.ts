import { describe, expect, it } from 'vitest';
import { formatFileSize } from './file-size';

describe('formatFileSize', () => {
  it.each([
    [1, '1 KB'],
    [84_000, '84 KB'],
    [999_999, '1 MB'],
    [2_440_000, '2.4 MB'],
  ])('shows %i bytes as %s', (byteCount, expected) => {
    expect(formatFileSize(byteCount, '.')).toBe(expected);
  });

  it('uses the decimal separator of the device', () => {
    expect(formatFileSize(2_440_000, ',')).toBe('2,4 MB');
  });
});
