import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { FONT_FAMILY, TEXT_STYLES } from '@/constants/typography';
import { usePalette } from '@/hooks/use-palette';

/** Titles grow less than body text, as they do in the system's own apps. */
const TITLE_MAX_FONT_SCALE = 1.6;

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
  const isTitle = variant === 'tabTitle' || variant === 'screenTitle';
  return (
    <Text
      maxFontSizeMultiplier={isTitle ? TITLE_MAX_FONT_SCALE : undefined}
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
