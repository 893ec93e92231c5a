import { useState, type ReactNode } from 'react';
import { KindChips, type KindChipsProps } from '@/components/reaction/KindChips';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppDialog } from '@/components/ui/AppDialog';
import { AppText } from '@/components/ui/AppText';
import { messages } from '@/i18n/messages';
import type { IconKind } from '@dockleaf/core/brand/icon-paths';
import { FilterButton } from './FilterButton';

interface KindFilterProps<Kind extends IconKind> extends KindChipsProps<Kind> {
  title: string;
}

export function KindFilter<Kind extends IconKind>({
  title,
  ...chipsProps
}: KindFilterProps<Kind>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectionText = chipsProps.selectedKinds.map((kind) => chipsProps.labels[kind]).join(', ');

  const buttons = (
    <>
      <ActionButton
        variant="text"
        label={messages.common.clear}
        onPress={() => chipsProps.onChange([])}
      />
      <ActionButton variant="text" label={messages.common.done} onPress={() => setIsOpen(false)} />
    </>
  );
  return (
    <>
      <FilterButton
        text={selectionText || title}
        accessibilityLabel={messages.journal.formatFilterLabel(
          title,
          selectionText || messages.journal.anyKind,
        )}
        active={selectionText !== ''}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AppDialog title={title} buttons={buttons} onDismiss={() => setIsOpen(false)}>
          <AppText muted>{messages.journal.kindFilterHint}</AppText>
          <KindChips {...chipsProps} />
        </AppDialog>
      )}
    </>
  );
}
