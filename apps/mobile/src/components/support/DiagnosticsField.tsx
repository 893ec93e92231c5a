import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/RowGroup';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { SPACING } from '@/constants/layout';
import { useServices } from '@/hooks/use-services';
import { messages } from '@/i18n/messages';
import type { SupportFormValues } from '@dockleaf/core/support/support-form';
import { formatDiagnostics } from '@dockleaf/core/support/support-mail';

export function DiagnosticsField(): ReactNode {
  const { deviceInfo } = useServices();
  const { field } = useController<SupportFormValues, 'attachDiagnostics'>({
    name: 'attachDiagnostics',
  });
  return (
    <RowGroup>
      <ToggleRow
        title={messages.support.attachDiagnostics}
        subtitle={messages.support.diagnosticsHint}
        value={field.value}
        onChange={field.onChange}
      />
      <AppText variant="secondary" muted={!field.value} style={styles.preview}>
        {formatDiagnostics(deviceInfo.getVersionInfo())}
      </AppText>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  preview: { paddingVertical: SPACING.md },
});
