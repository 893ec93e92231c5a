import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '@/components/ui/AppIcon';
import { Touchable } from '@/components/ui/Touchable';
import { ICON_SIZE, SIZE, SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/use-palette';
import { messages } from '@/i18n/messages';

interface JournalLinkProps {
  spokenLabel: string;
  onPress: () => void;
  children: ReactNode;
}

/** A row that opens the Journal with the reactions that it counts. */
export function JournalLink({ spokenLabel, onPress, children }: JournalLinkProps): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={spokenLabel}
      accessibilityHint={messages.insights.journalHint}
      onPress={onPress}
      style={styles.row}>
      <View style={styles.content}>{children}</View>
      <AppIcon name="chevron-forward" color={palette.onSurfaceVariant} size={ICON_SIZE.sm} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZE.touchTarget,
    marginRight: -SPACING.xs,
  },
  content: { flex: 1 },
});
