import { useState, type ReactNode } from 'react';
import { Platform, type StyleProp, type ViewStyle } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { usePressThrottle } from '@/hooks/use-press-throttle';
import { useServiceAction } from '@/hooks/use-service-action';
import { messages } from '@/i18n/messages';
import { composeExportMessage } from '@/services/export-sharing-service';
import type { MessageChannel, MessageRequest } from '@dockleaf/core/export/export-message';
import type { Report } from '@dockleaf/core/export/report';
import { LongMessageDialog } from './LongMessageDialog';

const CHANNEL_ICONS = { email: 'mail-outline', sms: 'chatbubble-outline' } as const;

interface MessageButtonProps {
  channel: MessageChannel;
  report: Report;
  onShareFile: () => void;
  style: StyleProp<ViewStyle>;
}

/** Opens the composer with the text report. If that is too long, offers a summary or the file. */
export function MessageButton({
  channel,
  report,
  onShareFile,
  style,
}: MessageButtonProps): ReactNode {
  const { label, openError } = messages.export.channels[channel];
  const throttlePress = usePressThrottle();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const composeAction = useServiceAction(composeExportMessage, {
    errorMessages: { message_too_long: null, unexpected: openError },
    onFailure: (code) => setIsDialogOpen(code === 'message_too_long'),
  });

  function closeDialog(): void {
    setIsDialogOpen(false);
  }

  function composeMessage(content: MessageRequest['content']): void {
    closeDialog();
    composeAction.execute({ report, channel, content, operatingSystem: Platform.OS });
  }

  function shareFile(): void {
    closeDialog();
    onShareFile();
  }

  return (
    <>
      <ActionButton
        variant="tonal"
        compact
        icon={CHANNEL_ICONS[channel]}
        label={label}
        onPress={() => throttlePress(() => composeMessage('full'))}
        style={style}
      />
      {isDialogOpen && (
        <LongMessageDialog
          channel={channel}
          onSendSummary={() => composeMessage('summary')}
          onShareFile={shareFile}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
