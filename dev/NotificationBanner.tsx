import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { pageStyles } from '@/components/page/page-styles';
import { NotificationPreview } from '@/components/reminders/NotificationPreview';
import { AppIcon } from '@/components/ui/AppIcon';
import { Touchable } from '@/components/ui/Touchable';
import { SIZE, SPACING } from '@/constants/layout';
import { createStyleHook, usePalette } from '@/hooks/use-palette';
import type { FakeNotificationScheduler } from './fakeNotificationScheduler';

interface NotificationBannerProps {
  scheduler: FakeNotificationScheduler;
}

/** The browser preview's system banner. It stays until pressed, so it takes its own space. */
export function NotificationBanner({ scheduler }: NotificationBannerProps): ReactNode {
  const palette = usePalette();
  const styles = useStyles();
  const notification = useStore(scheduler.store, ({ displayed }) => displayed.at(-1));
  if (!notification) return null;

  const { id, title, body } = notification;
  return (
    <View style={styles.bar}>
      <View role="alert" style={[pageStyles.column, styles.row]}>
        <Touchable
          aria-label={`Notification: ${title}`}
          onPress={() => scheduler.tapNotification(id)}
          style={styles.notification}>
          <NotificationPreview title={title} body={body} />
        </Touchable>
        <Touchable
          aria-label="Dismiss notification"
          onPress={() => scheduler.dismissNotification(id)}
          style={styles.dismissButton}>
          <AppIcon name="close" color={palette.onPrimary} />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  bar: { paddingVertical: SPACING.sm, backgroundColor: palette.primary },
  row: { flexDirection: 'row', paddingRight: SPACING.xs },
  notification: { flex: 1 },
  dismissButton: { width: SIZE.touchTarget, alignItems: 'center', justifyContent: 'center' },
}));
