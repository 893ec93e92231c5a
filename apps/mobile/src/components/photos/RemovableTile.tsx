import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppIcon } from '@/components/ui/AppIcon';
import { Touchable } from '@/components/ui/Touchable';
import { BORDER_WIDTH, ICON_SIZE, RADIUS, SIZE, SPACING } from '@/constants/layout';
import { createStyleHook, usePalette } from '@/hooks/use-palette';

interface RemovableTileProps {
  removeLabel: string;
  onRemove: () => void;
  children: ReactNode;
}

/** The button extends past the corner, so that its touch target leaves the tile's center free. */
export function RemovableTile({ removeLabel, onRemove, children }: RemovableTileProps): ReactNode {
  const palette = usePalette();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {children}
      <Touchable aria-label={removeLabel} onPress={() => onRemove()} style={styles.button}>
        <View style={styles.badge}>
          <AppIcon name="close" color={palette.background} size={ICON_SIZE.sm} />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  container: {
    marginTop: -SPACING.sm,
    marginRight: -SPACING.xs,
    paddingTop: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  button: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  badge: {
    padding: SPACING.xs,
    borderRadius: RADIUS.full,
    borderWidth: BORDER_WIDTH.selected,
    borderColor: palette.background,
    backgroundColor: palette.onSurface,
  },
}));
