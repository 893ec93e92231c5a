import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';
import { AppIcon, type IconName } from './AppIcon';

interface IconTileProps {
  icon: IconName;
  destructive?: boolean;
}

export function IconTile({ icon, destructive }: IconTileProps): ReactNode {
  const palette = usePalette();
  const backgroundColor = destructive ? palette.errorContainer : palette.primaryContainer;
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <AppIcon name={icon} color={destructive ? palette.error : palette.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZE.iconTile,
    height: SIZE.iconTile,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
