import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EditorScreen } from '@/components/editor/EditorScreen';

export default function NewReactionRoute(): ReactNode {
  const { sourceId } = useLocalSearchParams<{ sourceId?: string }>();
  return <EditorScreen source={sourceId ? { type: 'repeat', sourceId } : { type: 'new' }} />;
}
