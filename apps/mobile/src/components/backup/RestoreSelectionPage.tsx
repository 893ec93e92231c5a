import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { StatusView } from '@/components/ui/StatusView';
import type { ServiceAction } from '@/hooks/use-service-action';
import { messages } from '@/i18n/messages';
import { FileChoicePage } from './FileChoicePage';

interface RestoreSelectionPageProps {
  selectAction: ServiceAction<void>;
}

export function RestoreSelectionPage({ selectAction }: RestoreSelectionPageProps): ReactNode {
  const { chooseFile, selection, rules } = messages.backup.restore;
  return (
    <FileChoicePage buttonLabel={chooseFile} selectAction={selectAction}>
      <StatusView icon="download-outline" badges={['pollen', 'rash']} {...selection} />
      <RowGroup>
        <ListRow icon="eye-outline" {...rules.preview} />
        <ListRow icon="git-merge-outline" {...rules.merge} />
      </RowGroup>
    </FileChoicePage>
  );
}
