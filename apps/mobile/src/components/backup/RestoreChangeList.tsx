import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { messages } from '@/i18n/messages';
import type { RestoreSummary } from '@dockleaf/core/backup/restore-plan';

interface RestoreChangeListProps {
  label: string;
  summary: RestoreSummary;
}

export function RestoreChangeList({ label, summary }: RestoreChangeListProps): ReactNode {
  const rows = listChangeRows(summary).filter(({ count }) => count > 0);
  return (
    <Section label={label}>
      <RowGroup>
        {rows.map(({ count, ...rowProps }) => (
          <View
            key={rowProps.title}
            accessible
            role="group"
            aria-label={`${rowProps.title}: ${count}`}>
            <ListRow {...rowProps}>
              <AppText variant="cardTitle">{count}</AppText>
            </ListRow>
          </View>
        ))}
      </RowGroup>
      {summary.unchangedReactionCount > 0 && (
        <AppText variant="secondary" muted>
          {messages.backup.restore.formatUnchanged(summary.unchangedReactionCount)}
        </AppText>
      )}
    </Section>
  );
}

function listChangeRows(summary: RestoreSummary): (ListRowProps & { count: number })[] {
  const { changes } = messages.backup.restore;
  const settingCount = Object.keys(summary.reportSettingChanges).length;
  return [
    { ...changes.addedReactions, icon: 'add-circle-outline', count: summary.addedReactionCount },
    { ...changes.updatedReactions, icon: 'create-outline', count: summary.updatedReactionCount },
    { ...changes.photos, icon: 'image-outline', count: summary.photoCount },
    { ...changes.addedFields, icon: 'options-outline', count: summary.addedFieldCount },
    { ...changes.extendedFields, icon: 'list-outline', count: summary.extendedFieldCount },
    { ...changes.reminders, icon: 'notifications-outline', count: summary.addedReminders.length },
    { ...changes.reportSettings, icon: 'document-text-outline', count: settingCount },
  ];
}
