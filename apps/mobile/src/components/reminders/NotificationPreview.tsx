import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Logo } from '@/components/ui/Logo';
import { SIZE, SPACING } from '@/constants/layout';

const TITLE_LINE_COUNT = 3;

interface NotificationPreviewProps {
  title: string;
  body: string;
}

export function NotificationPreview({ title, body }: NotificationPreviewProps): ReactNode {
  return (
    <Card style={styles.card}>
      <Logo size={SIZE.iconTile} />
      <View style={styles.text}>
        <AppText weight="semibold" numberOfLines={TITLE_LINE_COUNT}>
          {title}
        </AppText>
        <AppText variant="secondary" muted>
          {body}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  text: { flex: 1 },
});
