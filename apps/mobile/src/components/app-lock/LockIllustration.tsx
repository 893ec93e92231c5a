import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppIcon } from '@/components/ui/AppIcon';
import { Illustration } from '@/components/ui/Illustration';
import { Logo } from '@/components/ui/Logo';
import { ICON_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook, usePalette } from '@/hooks/use-palette';

const LOGO_SIZE = 80;

export function LockIllustration(): ReactNode {
  const palette = usePalette();
  const styles = useStyles();
  return (
    <Illustration badges={['pollen']}>
      <Logo size={LOGO_SIZE} />
      <View style={styles.badge}>
        <AppIcon name="lock-closed" color={palette.onPrimary} size={ICON_SIZE.lg} />
      </View>
    </Illustration>
  );
}

const useStyles = createStyleHook((palette) => ({
  badge: {
    position: 'absolute',
    right: -SPACING.lg,
    bottom: -SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.full,
    borderWidth: SPACING.xs,
    borderColor: palette.background,
    backgroundColor: palette.primary,
  },
}));
