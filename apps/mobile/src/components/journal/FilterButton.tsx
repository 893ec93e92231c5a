import type { ReactNode } from 'react';
import { AppIcon, type IconName } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { BORDER_WIDTH, ICON_SIZE, RADIUS, SIZE, SPACING } from '@/constants/layout';
import { createStyleHook, usePalette } from '@/hooks/use-palette';

interface FilterButtonProps {
  text: string;
  accessibilityLabel: string;
  active: boolean;
  icon?: IconName;
  onPress: () => void;
}

export function FilterButton({
  text,
  accessibilityLabel,
  active,
  icon = 'chevron-down',
  onPress,
}: FilterButtonProps): ReactNode {
  const palette = usePalette();
  const styles = useStyles();
  const color = active ? palette.onPrimaryContainer : palette.onSurface;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      hitSlop={SPACING.xs}
      onPress={onPress}
      style={[styles.button, active && styles.activeButton]}>
      <AppText
        variant="secondary"
        weight={active ? 'semibold' : 'medium'}
        color={color}
        style={styles.text}>
        {text}
      </AppText>
      <AppIcon name={icon} color={color} size={ICON_SIZE.sm} />
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
    maxWidth: '100%',
    minHeight: SIZE.compactControl,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: BORDER_WIDTH.regular,
    borderColor: palette.outlineVariant,
    backgroundColor: palette.surface,
  },
  activeButton: { borderColor: palette.primary, backgroundColor: palette.primaryContainer },
  text: { flexShrink: 1, paddingHorizontal: SPACING.xxs },
}));
