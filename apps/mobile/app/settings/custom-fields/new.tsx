import type { ReactNode } from 'react';
import { FieldFormScreen } from '@/components/custom-fields/FieldFormScreen';

export default function NewCustomFieldRoute(): ReactNode {
  return <FieldFormScreen fieldId={null} />;
}
