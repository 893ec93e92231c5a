import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/use-announcement';
import { usePalette } from '@/hooks/use-palette';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface NoticeProps {
  /** `warning` and `error` notices are announced. */
  tone: 'info' | 'warning' | 'error';
  message: string;
  title?: string;
  icon?: IconName;
  actions?: { label: string; onPress: () => void }[];
}

export function Notice({ tone, message, title, icon, actions }: NoticeProps): ReactNode {
  const palette = usePalette();
  const isAlert = tone !== 'info';
  const { container, onContainer } = {
    info: { container: palette.primaryContainer, onContainer: palette.onPrimaryContainer },
    warning: palette.severity[3],
    error: { container: palette.errorContainer, onContainer: palette.onErrorContainer },
  }[tone];
  useAnnouncement(isAlert ? [title, message].join(' ') : null);

  return (
    <View style={[styles.notice, { backgroundColor: container }]}>
      <AppIcon
        name={icon ?? (isAlert ? 'alert-circle-outline' : 'information-circle-outline')}
        color={onContainer}
      />
      <View style={styles.content}>
        <View accessible role={isAlert ? 'alert' : undefined}>
          {title ? (
            <AppText variant="control" weight="semibold" color={onContainer}>
              {title}
            </AppText>
          ) : null}
          <AppText variant="control" weight="regular" color={onContainer}>
            {message}
          </AppText>
        </View>
        {actions && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <Touchable key={label} onPress={() => onPress()} style={styles.action}>
                <AppText
                  variant="control"
                  weight="semibold"
                  color={onContainer}
                  style={styles.actionLabel}>
                  {label}
                </AppText>
              </Touchable>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
  content: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xl,
    marginBottom: -SPACING.sm,
  },
  action: {
    minHeight: SIZE.touchTarget,
    minWidth: SIZE.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
