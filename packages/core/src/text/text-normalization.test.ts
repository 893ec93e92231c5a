import { describe, expect, it } from 'vitest';
import { foldText, sanitizeText } from './text-normalization';

describe('sanitizeText', () => {
  it('removes NUL', () => {
    expect(sanitizeText('pea\u0000nut')).toBe('peanut');
  });

  it('converts CRLF to LF', () => {
    expect(sanitizeText('first\r\nsecond')).toBe('first\nsecond');
  });

  it('replaces a lone surrogate and keeps a pair', () => {
    expect(sanitizeText('\uD83E🥜')).toBe('\uFFFD🥜');
  });
});

describe('foldText', () => {
  it.each([
    ['  CRÈME\u00A0 brûlée ', 'creme brulee'],
    ['Cre\u0300me', 'creme'],
    ['Haselnuß', 'haselnuss'],
    ['Mum’s', "mum's"],
    ['İncir', 'incir'],
  ])('folds %j to %j', (text, expected) => {
    expect(foldText(text)).toBe(expected);
  });
});
