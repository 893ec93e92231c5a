import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EditorScreen } from '@/components/editor/EditorScreen';

export default function EditReactionRoute(): ReactNode {
  const { id, action } = useLocalSearchParams<{ id: string; action?: 'end' }>();
  return <EditorScreen source={{ type: action === 'end' ? 'end' : 'edit', reactionId: id }} />;
}
