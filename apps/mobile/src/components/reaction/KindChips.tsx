import type { ReactNode } from 'react';
import { SelectableChip } from '@/components/ui/SelectableChip';
import { WrapRow } from '@/components/ui/WrapRow';
import type { IconKind } from '@dockleaf/core/brand/icon-paths';
import { toggleSelection } from '@dockleaf/core/selection';

export interface KindChipsProps<Kind extends IconKind> {
  kinds: readonly Kind[];
  labels: Record<Kind, string>;
  selectedKinds: Kind[];
  onChange: (selectedKinds: Kind[]) => void;
}

export function KindChips<Kind extends IconKind>({
  kinds,
  labels,
  selectedKinds,
  onChange,
}: KindChipsProps<Kind>): ReactNode {
  return (
    <WrapRow>
      {kinds.map((kind) => (
        <SelectableChip
          key={kind}
          icon={kind}
          label={labels[kind]}
          selected={selectedKinds.includes(kind)}
          onPress={() => onChange(toggleSelection(kinds, selectedKinds, kind))}
        />
      ))}
    </WrapRow>
  );
}
