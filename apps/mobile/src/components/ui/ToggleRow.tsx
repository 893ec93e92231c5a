import type { ReactNode } from 'react';
import { ListRow, type ListRowProps } from './ListRow';
import { Toggle } from './Toggle';

interface ToggleRowProps extends Omit<ListRowProps, 'children'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function ToggleRow({ value, onChange, ...rowProps }: ToggleRowProps): ReactNode {
  return (
    <ListRow {...rowProps}>
      <Toggle label={rowProps.title} value={value} onChange={onChange} />
    </ListRow>
  );
}
