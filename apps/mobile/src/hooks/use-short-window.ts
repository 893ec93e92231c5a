import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 720;

/** True on a small phone, in landscape, and with enlarged text. */
export function useIsWindowShort(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height < MIN_REGULAR_HEIGHT * fontScale;
}
