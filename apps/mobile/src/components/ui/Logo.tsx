import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { LOGO_PATHS } from '@dockleaf/core/brand/icon-paths';
import { LIGHT_PALETTE } from '@dockleaf/core/brand/palette';

interface LogoProps {
  size: number;
}

export function Logo({ size }: LogoProps): ReactNode {
  const { primary, background } = LIGHT_PALETTE;
  const { leaf, stem, veins } = LOGO_PATHS;
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 96 96"
      fill="none"
      strokeLinecap="round">
      <Rect width={96} height={96} rx={24} fill={primary} />
      <Path d={leaf} fill={background} />
      <Path d={stem.data} stroke={background} strokeWidth={stem.strokeWidth} />
      <Path d={veins.data} stroke={primary} strokeWidth={veins.strokeWidth} />
    </Svg>
  );
}
