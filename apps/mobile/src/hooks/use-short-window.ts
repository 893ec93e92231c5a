import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 720;

/** `minHeight` applies at a font scale of 1, and grows with enlarged text. */
export function useIsWindowShort(minHeight = MIN_REGULAR_HEIGHT): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height < minHeight * fontScale;
}
