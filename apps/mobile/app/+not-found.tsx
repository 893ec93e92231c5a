import type { ReactNode } from 'react';
import { NotFoundView } from '@/components/page/NotFoundView';
import { ScrollPage } from '@/components/page/ScrollPage';
import { messages } from '@/i18n/messages';

export default function NotFoundRoute(): ReactNode {
  return (
    <ScrollPage>
      <NotFoundView {...messages.common.notFound} />
    </ScrollPage>
  );
}
