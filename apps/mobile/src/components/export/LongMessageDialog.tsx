import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppDialog } from '@/components/ui/AppDialog';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';
import { messages } from '@/i18n/messages';
import { MAX_MESSAGE_LENGTHS, type MessageChannel } from '@dockleaf/core/export/export-message';

interface LongMessageDialogProps {
  channel: MessageChannel;
  onSendSummary: () => void;
  onShareFile: () => void;
  onCancel: () => void;
}

export function LongMessageDialog({
  channel,
  onSendSummary,
  onShareFile,
  onCancel,
}: LongMessageDialogProps): ReactNode {
  const { tooLongTitle } = messages.export.channels[channel];
  const buttons = (
    <View style={styles.buttons}>
      <ActionButton compact label={messages.export.shareFile} onPress={onShareFile} />
      <ActionButton
        variant="tonal"
        compact
        label={messages.export.sendSummary}
        onPress={onSendSummary}
      />
      <ActionButton variant="text" compact label={messages.common.cancel} onPress={onCancel} />
    </View>
  );
  return (
    <AppDialog title={tooLongTitle} onDismiss={onCancel} buttons={buttons}>
      <AppText muted>{messages.export.formatTooLongMessage(MAX_MESSAGE_LENGTHS[channel])}</AppText>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  buttons: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.md },
});
