import type { ReactNode } from 'react';
import { SupportScreen } from '@/components/support/SupportScreen';

export default function SupportReportRoute(): ReactNode {
  return <SupportScreen topic="support" />;
}
