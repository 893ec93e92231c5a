import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ICON_SIZE, RADIUS } from '@/constants/layout';
import { createStyleHook, usePalette } from '@/hooks/use-palette';
import type { IconKind } from '@dockleaf/core/brand/icon-paths';
import { AppIcon } from './AppIcon';

const CIRCLE_SIZE = 152;
const BADGE_SIZE = 50;
const BADGE_BORDER_WIDTH = 3;

const BADGE_SLOTS = [
  { severity: 2, position: { top: 6, left: -22 } },
  { severity: 4, position: { bottom: 0, right: -20 } },
  { severity: 3, position: { top: -4, right: -26 } },
  { severity: 1, position: { bottom: -4, left: -12 } },
] as const;

interface IllustrationProps {
  /** Up to four icons around the circle. */
  badges?: IconKind[];
  children: ReactNode;
}

export function Illustration({ badges = [], children }: IllustrationProps): ReactNode {
  const palette = usePalette();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.circle}>
      {children}
      {BADGE_SLOTS.map(({ severity, position }, index) => {
        const kind = badges[index];
        const { container, onContainer } = palette.severity[severity];
        return (
          kind && (
            <View key={kind} style={[styles.badge, position, { backgroundColor: container }]}>
              <AppIcon name={kind} color={onContainer} size={ICON_SIZE.lg} />
            </View>
          )
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  circle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: palette.primaryContainer,
  },
  badge: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: RADIUS.card,
    borderWidth: BADGE_BORDER_WIDTH,
    borderColor: palette.background,
  },
}));
