import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { messages } from '@/i18n/messages';

export function DeletionScope(): ReactNode {
  const text = messages.settings.dataDeletion;
  return (
    <>
      <Section label={text.deletedLabel}>
        <RowGroup>
          <ListRow destructive icon="book-outline" {...text.reactions} />
          <ListRow destructive icon="options-outline" {...text.setup} />
          <ListRow destructive icon="document-text-outline" {...text.files} />
        </RowGroup>
      </Section>
      <Section label={text.keptLabel}>
        <RowGroup>
          <ListRow icon="card-outline" {...text.subscription} />
          <ListRow icon="share-outline" {...text.sharedFiles} />
        </RowGroup>
      </Section>
    </>
  );
}
