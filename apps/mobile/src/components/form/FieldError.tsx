import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { ICON_SIZE, SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/use-announcement';
import { usePalette } from '@/hooks/use-palette';

interface FieldErrorProps {
  message: string | null | undefined;
}

export function FieldError({ message }: FieldErrorProps): ReactNode {
  const palette = usePalette();
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View accessible role="alert" style={styles.row}>
      <AppIcon name="alert-circle" color={palette.error} size={ICON_SIZE.sm} />
      <AppText variant="secondary" weight="medium" color={palette.error} style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  text: { flex: 1 },
});
