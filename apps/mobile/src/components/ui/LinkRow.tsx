import type { ReactNode } from 'react';
import { usePalette } from '@/hooks/use-palette';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface LinkRowProps extends Omit<ListRowProps, 'children'> {
  value?: string;
  onPress: () => void;
}

export function LinkRow({ value, onPress, ...rowProps }: LinkRowProps): ReactNode {
  const palette = usePalette();
  const label = [rowProps.title, rowProps.subtitle, value].filter(Boolean).join(', ');
  return (
    <Touchable aria-label={label} onPress={onPress}>
      <ListRow {...rowProps}>
        {value ? (
          <AppText variant="secondary" muted>
            {value}
          </AppText>
        ) : null}
        <AppIcon name="chevron-forward" color={palette.onSurfaceVariant} />
      </ListRow>
    </Touchable>
  );
}
