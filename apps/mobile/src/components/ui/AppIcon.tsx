import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { ICON_SIZE } from '@/constants/layout';
import { KIND_ICON_PATHS, type IconKind } from '@dockleaf/core/brand/icon-paths';

/** A trigger, symptom or relief kind, or an Ionicons name. */
export type IconName = IconKind | keyof typeof Ionicons.glyphMap;

interface AppIconProps {
  name: IconName;
  color: string;
  size?: number;
}

/** Decorative: the enclosing control or the adjacent text carries the label. */
export function AppIcon({ name, color, size = ICON_SIZE.md }: AppIconProps): ReactNode {
  if (!isIconKind(name)) return <Ionicons aria-hidden name={name} color={color} size={size} />;
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke={color}
      strokeLinecap="round"
      strokeLinejoin="round">
      {KIND_ICON_PATHS[name].map(({ data, strokeWidth }) => (
        <Path key={data} d={data} strokeWidth={strokeWidth} />
      ))}
    </Svg>
  );
}

function isIconKind(name: IconName): name is IconKind {
  return name in KIND_ICON_PATHS;
}
