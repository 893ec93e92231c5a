import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/use-palette';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createStyleHook((palette) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH.regular,
    borderColor: palette.outlineVariant,
    backgroundColor: palette.surface,
  },
}));
