import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';
import type { IconKind } from '@dockleaf/core/brand/icon-paths';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Illustration } from './Illustration';

const ILLUSTRATION_ICON_SIZE = 64;

interface StatusViewProps {
  icon: IconName;
  badges?: IconKind[];
  title: string;
  message: string;
  /** The next action, usually one button. */
  children?: ReactNode;
}

/** Fills a page with an empty, error, locked or not-found state. */
export function StatusView({ icon, badges, title, message, children }: StatusViewProps): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <Illustration badges={badges}>
        <AppIcon name={icon} color={palette.primary} size={ILLUSTRATION_ICON_SIZE} />
      </Illustration>
      <View style={styles.text}>
        <AppText role="heading" variant="screenTitle" centered>
          {title}
        </AppText>
        <AppText muted centered>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingVertical: SPACING.xl,
  },
  text: { gap: SPACING.xs, maxWidth: SIZE.maxDialogWidth, paddingHorizontal: SPACING.lg },
});
