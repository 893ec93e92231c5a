import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { DetailScreen } from '@/components/detail/DetailScreen';

export default function ReactionRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DetailScreen key={id} reactionId={id} />;
}
