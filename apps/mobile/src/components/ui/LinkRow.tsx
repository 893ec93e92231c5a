import type { ReactNode } from 'react';
import { usePalette } from '@/hooks/use-palette';
import { AppIcon } from './AppIcon';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface LinkRowProps extends Omit<ListRowProps, 'children'> {
  onPress: () => void;
}

export function LinkRow({ onPress, ...rowProps }: LinkRowProps): ReactNode {
  const palette = usePalette();
  const label = [rowProps.title, rowProps.subtitle, rowProps.valueText].filter(Boolean).join(', ');
  return (
    <Touchable aria-label={label} onPress={onPress}>
      <ListRow {...rowProps}>
        <AppIcon name="chevron-forward" color={palette.onSurfaceVariant} />
      </ListRow>
    </Touchable>
  );
}
