import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SINGLE_LINE_MAX_FONT_SCALE, SIZE, SPACING } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import { usePalette } from '@/hooks/use-palette';

/** The bottom padding that lets content scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = SIZE.floatingButton + 2 * SPACING.lg;

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
  /** The tab bar already applies the bottom safe area inset. */
  aboveTabBar?: boolean;
}

export function FloatingButton({ label, onPress, aboveTabBar }: FloatingButtonProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const position = { right: insets.right, bottom: aboveTabBar ? 0 : insets.bottom };
  return (
    <FAB
      icon="add"
      label={label}
      color={palette.onPrimary}
      theme={{ fonts: { labelLarge: TEXT_STYLES.button } }}
      labelMaxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}
      onPress={() => onPress()}
      style={[styles.button, position, { backgroundColor: palette.primary }]}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', margin: SPACING.lg, borderRadius: RADIUS.full },
});
