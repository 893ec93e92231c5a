import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { loadReactionDetail, type ReactionDetail } from '@/services/reaction-service';
import { useServices } from './use-services';

export function useReactionDetail(reactionId: string): UseQueryResult<ReactionDetail | null> {
  const context = useServices();
  return useQuery({
    queryKey: ['reactionDetail', reactionId],
    queryFn: () => loadReactionDetail(context, reactionId),
  });
}
