import type { ReactNode } from 'react';
import { PageHeader } from '@/components/page/PageHeader';
import { ScrollPage } from '@/components/page/ScrollPage';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';

interface LegalPageProps {
  title: string;
  summary: string;
  sections: { heading: string; body: string }[];
}

export function LegalPage({ title, summary, sections }: LegalPageProps): ReactNode {
  return (
    <ScrollPage header={<PageHeader title={title} />}>
      <Notice tone="info" message={summary} />
      {sections.map(({ heading, body }) => (
        <Section key={heading} label={heading}>
          <Card>
            <AppText selectable>{body}</AppText>
          </Card>
        </Section>
      ))}
    </ScrollPage>
  );
}
