import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { WrapRow } from '@/components/ui/WrapRow';
import { SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { ExportFileActions } from '@/hooks/use-export-file-actions';
import { useScrollIntoView } from '@/hooks/use-scroll-into-view';
import { messages } from '@/i18n/messages';
import type { ExportFile } from '@dockleaf/core/export/export-file';
import { MESSAGE_CHANNELS } from '@dockleaf/core/export/export-message';
import { formatFileSize } from '@dockleaf/core/export/file-size';
import { formatDateRange } from '@dockleaf/core/time/time-format';
import { FORMAT_ICONS } from './format-icons';
import { MessageButton } from './MessageButton';

interface ExportFileCardProps {
  file: ExportFile;
  fileActions: ExportFileActions;
}

export function ExportFileCard({ file, fileActions }: ExportFileCardProps): ReactNode {
  const { format, report, byteCount } = file;
  const viewRef = useRef<View>(null);
  const scrollIntoView = useScrollIntoView();
  const sizeText = formatFileSize(byteCount, report.decimalSeparator);
  useAnnouncement(messages.export.ready);

  return (
    <View ref={viewRef} collapsable={false} onLayout={() => void scrollIntoView(viewRef.current)}>
      <Section label={messages.export.ready}>
        <Card style={styles.card}>
          <ListRow
            icon={FORMAT_ICONS[format]}
            title={messages.export.formatFileTitle(formatDateRange(report.range))}
            subtitle={`${messages.export.formats[format].title} · ${sizeText}`}
          />
          <WrapRow>
            {format === 'pdf' && (
              <ActionButton
                variant="tonal"
                compact
                icon="eye-outline"
                label={messages.export.preview}
                onPress={() => fileActions.previewFile(file)}
                style={styles.button}
              />
            )}
            {MESSAGE_CHANNELS.map((channel) => (
              <MessageButton
                key={channel}
                channel={channel}
                report={report}
                onShareFile={() => fileActions.shareFile(file)}
                style={styles.button}
              />
            ))}
          </WrapRow>
          <AppText variant="secondary" muted>
            {messages.export.messageHint}
          </AppText>
        </Card>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.sm },
  button: { flexGrow: 1, minWidth: '30%' },
});
