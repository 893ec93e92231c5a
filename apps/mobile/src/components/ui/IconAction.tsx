import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';
import { ICON_SIZE, RADIUS, SIZE } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';
import type { IconName } from './AppIcon';
import { useControlStyles } from './control-styles';

interface IconActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Omits the border and background, for use inside a card or a row. */
  plain?: boolean;
  destructive?: boolean;
  disabled?: boolean;
}

export function IconAction({
  icon,
  label,
  onPress,
  plain,
  destructive,
  disabled,
}: IconActionProps): ReactNode {
  const palette = usePalette();
  const controlStyles = useControlStyles();
  return (
    <IconButton
      icon={icon}
      size={ICON_SIZE.md}
      iconColor={destructive ? palette.error : palette.onSurface}
      accessibilityLabel={label}
      disabled={disabled}
      hitSlop={0}
      onPress={() => onPress()}
      style={[styles.button, !plain && controlStyles.outlined]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    margin: 0,
    borderRadius: RADIUS.control,
  },
});
