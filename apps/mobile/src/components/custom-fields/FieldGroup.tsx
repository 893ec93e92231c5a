import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';

interface FieldGroupProps {
  label: string;
  hint: string;
  /** With no rows, nothing is rendered. */
  children: ReactNode[];
}

export function FieldGroup({ label, hint, children }: FieldGroupProps): ReactNode {
  if (children.length === 0) return null;
  return (
    <Section label={label}>
      <AppText variant="secondary" muted>
        {hint}
      </AppText>
      <RowGroup>{children}</RowGroup>
    </Section>
  );
}
