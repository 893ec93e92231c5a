import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator, Button } from 'react-native-paper';
import { ICON_SIZE, RADIUS, SINGLE_LINE_MAX_FONT_SCALE, SIZE } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import { usePalette } from '@/hooks/use-palette';
import { AppIcon, type IconName } from './AppIcon';

const PAPER_MODES = { primary: 'contained', tonal: 'contained-tonal', text: 'text' } as const;

interface IconProps {
  color: string;
}

interface ActionButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof PAPER_MODES;
  icon?: IconName;
  destructive?: boolean;
  /** 44 points high with less padding. A `text` button is always this height. */
  compact?: boolean;
  loading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  destructive,
  compact,
  loading,
  disabled,
  style,
}: ActionButtonProps): ReactNode {
  const palette = usePalette();
  const destructiveColors = {
    primary: palette.error,
    onPrimary: palette.onError,
    secondaryContainer: palette.errorContainer,
    onSecondaryContainer: palette.onErrorContainer,
  };
  const renderIcon = icon && (({ color }: IconProps) => <AppIcon name={icon} color={color} />);

  return (
    <Button
      disabled={disabled}
      mode={PAPER_MODES[variant]}
      icon={loading ? renderSpinner : renderIcon}
      compact={compact}
      accessibilityLabel={label}
      theme={destructive ? { colors: destructiveColors } : undefined}
      maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}
      onPress={() => onPress()}
      style={[styles.button, style]}
      contentStyle={compact || variant === 'text' ? styles.compactContent : styles.content}
      labelStyle={!compact && TEXT_STYLES.button}>
      {label}
    </Button>
  );
}

/** Replaces the `loading` prop of `Button`, whose progress bar cannot be named or hidden. */
function renderSpinner({ color }: IconProps): ReactNode {
  return <ActivityIndicator aria-hidden color={color} size={ICON_SIZE.sm} />;
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.control },
  content: { minHeight: SIZE.primaryButton },
  compactContent: { minHeight: SIZE.touchTarget },
});
