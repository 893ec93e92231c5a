import type { ReactNode } from 'react';
import { PageHeader } from '@/components/page/PageHeader';
import { ScrollPage } from '@/components/page/ScrollPage';
import { Notice } from '@/components/ui/Notice';

interface BackupPageProps {
  title: string;
  errorMessage?: string | null;
  footer: ReactNode;
  children: ReactNode;
}

export function BackupPage({ title, errorMessage, footer, children }: BackupPageProps): ReactNode {
  return (
    // A new key resets the scroll offset, which brings a new error into view.
    <ScrollPage key={errorMessage} header={<PageHeader title={title} />} footer={footer}>
      {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
      {children}
    </ScrollPage>
  );
}
