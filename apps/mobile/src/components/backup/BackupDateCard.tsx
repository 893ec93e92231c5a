import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { ICON_SIZE, RADIUS, SIZE, SPACING } from '@/constants/layout';
import { useDeviceLocale } from '@/hooks/use-device-locale';
import { createStyleHook, usePalette } from '@/hooks/use-palette';
import { messages } from '@/i18n/messages';
import { formatRelativeTimestamp } from '@dockleaf/core/time/time-format';
import type { Timestamp } from '@dockleaf/core/time/timestamp';

interface BackupDateCardProps {
  label: string;
  /** Null when no backup exists. */
  createdAt: Timestamp | null;
  description: string;
}

export function BackupDateCard({ label, createdAt, description }: BackupDateCardProps): ReactNode {
  const locale = useDeviceLocale();
  const palette = usePalette();
  const styles = useStyles();
  return (
    <View accessible style={styles.card}>
      <View style={styles.badge}>
        <AppIcon name="archive-outline" color={palette.onPrimary} size={ICON_SIZE.lg} />
      </View>
      <View style={styles.text}>
        {createdAt !== null && (
          <AppText variant="sectionLabel" muted>
            {label}
          </AppText>
        )}
        <AppText variant="screenTitle">
          {createdAt === null ? messages.backup.never : formatRelativeTimestamp(createdAt, locale)}
        </AppText>
        <AppText variant="secondary" muted>
          {description}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: palette.primaryContainer,
  },
  badge: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: palette.primary,
  },
  text: { flex: 1, gap: SPACING.xxs },
}));
