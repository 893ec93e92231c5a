import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppIcon, type IconName } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { useControlStyles } from '@/components/ui/control-styles';
import { Touchable } from '@/components/ui/Touchable';
import { ICON_SIZE, SIZE, SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';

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
  const controlStyles = useControlStyles();
  const color = active ? palette.onPrimaryContainer : palette.onSurface;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      hitSlop={SPACING.xs}
      onPress={onPress}
      style={[controlStyles.outlined, styles.button, active && controlStyles.tinted]}>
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

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
    maxWidth: '100%',
    minHeight: SIZE.compactControl,
    paddingHorizontal: SPACING.sm,
  },
  text: { flexShrink: 1, paddingHorizontal: SPACING.xxs },
});
