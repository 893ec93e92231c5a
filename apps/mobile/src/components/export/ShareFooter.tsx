import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { useAcceptsPresses } from '@/hooks/use-press-guard';
import { messages } from '@/i18n/messages';

interface ShareFooterProps {
  onShare: () => void;
}

/** Share replaces Generate, so it ignores the second press of a double press on Generate. */
export function ShareFooter({ onShare }: ShareFooterProps): ReactNode {
  const acceptsPresses = useAcceptsPresses();
  return (
    <View style={!acceptsPresses && styles.inert}>
      <ActionButton icon="share-outline" label={messages.export.share} onPress={onShare} />
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'box-only' },
});
