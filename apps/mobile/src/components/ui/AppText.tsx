import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { FONT_FAMILY, TEXT_STYLES } from '@/constants/typography';
import { usePalette } from '@/hooks/use-palette';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  weight?: keyof typeof FONT_FAMILY;
  /** A palette color. The default is `onSurface`, or `onSurfaceVariant` when `muted`. */
  color?: string;
  muted?: boolean;
  centered?: boolean;
}

export function AppText({
  variant = 'body',
  weight,
  color,
  muted,
  centered,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const palette = usePalette();
  return (
    <Text
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        { color: color ?? (muted ? palette.onSurfaceVariant : palette.onSurface) },
        weight && { fontFamily: FONT_FAMILY[weight] },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
