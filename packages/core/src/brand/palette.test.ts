import Color from 'color';
import { describe, expect, it } from 'vitest';
import { SEVERITIES } from '../reaction/reaction';
import { DARK_PALETTE, LIGHT_PALETTE } from './palette';

const MIN_TEXT_CONTRAST = 4.5;

const NEUTRAL_BACKGROUNDS = [
  'background',
  'surface',
  'surfaceVariant',
  'primaryContainer',
] as const;
const NEUTRAL_TEXTS = ['onSurface', 'onSurfaceVariant', 'primary', 'error'] as const;

const TEXT_PAIRS = [
  ...NEUTRAL_TEXTS.flatMap((text) =>
    NEUTRAL_BACKGROUNDS.map((background) => [text, background] as const),
  ),
  ['onPrimary', 'primary'],
  ['onPrimaryContainer', 'primaryContainer'],
  ['onError', 'error'],
  ['onErrorContainer', 'errorContainer'],
  ['error', 'errorContainer'],
  // The snackbar inverts the page.
  ['background', 'onSurface'],
] as const;

function getContrast(textColor: string, backgroundColor: string) {
  return Color(textColor).contrast(Color(backgroundColor));
}

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('%s palette', (_, palette) => {
  it.each(TEXT_PAIRS)('has readable %s text on %s', (text, background) => {
    expect(getContrast(palette[text], palette[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it.each(SEVERITIES)('has readable text on the container of severity %d', (severity) => {
    const { onContainer, container } = palette.severity[severity];

    expect(getContrast(onContainer, container)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
