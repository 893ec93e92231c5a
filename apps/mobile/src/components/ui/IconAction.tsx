import type { ReactNode } from 'react';
import { IconButton } from 'react-native-paper';
import { BORDER_WIDTH, ICON_SIZE, RADIUS, SIZE } from '@/constants/layout';
import { createStyleHook, usePalette } from '@/hooks/use-palette';
import type { IconName } from './AppIcon';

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
  const styles = useStyles();
  return (
    <IconButton
      icon={icon}
      size={ICON_SIZE.md}
      iconColor={destructive ? palette.error : palette.onSurface}
      accessibilityLabel={label}
      disabled={disabled}
      hitSlop={0}
      onPress={() => onPress()}
      style={[styles.button, !plain && styles.outlined]}
    />
  );
}

const useStyles = createStyleHook((palette) => ({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    margin: 0,
    borderRadius: RADIUS.control,
  },
  outlined: {
    borderWidth: BORDER_WIDTH.regular,
    borderColor: palette.outlineVariant,
    backgroundColor: palette.surface,
  },
}));
