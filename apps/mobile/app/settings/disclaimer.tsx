import type { ReactNode } from 'react';
import { LegalPage } from '@/components/legal/LegalPage';
import { messages } from '@/i18n/messages';

export default function DisclaimerRoute(): ReactNode {
  return <LegalPage {...messages.settings.disclaimer} />;
}
