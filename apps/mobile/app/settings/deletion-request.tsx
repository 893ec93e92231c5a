import type { ReactNode } from 'react';
import { SupportScreen } from '@/components/support/SupportScreen';

export default function DeletionRequestRoute(): ReactNode {
  return <SupportScreen topic="deletion" />;
}
