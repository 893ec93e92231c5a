import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FieldFormScreen } from '@/components/custom-fields/FieldFormScreen';

export default function EditCustomFieldRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <FieldFormScreen key={id} fieldId={id} />;
}
