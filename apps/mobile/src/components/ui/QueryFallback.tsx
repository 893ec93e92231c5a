import type { ReactNode } from 'react';
import { LoadErrorView } from './LoadErrorView';
import { LoadingPlaceholder } from './LoadingPlaceholder';

interface QueryFallbackProps {
  query: { isError: boolean; refetch: () => Promise<unknown> };
  placeholderHeights: readonly number[];
}

/** Shown in place of the data of a query that is loading or has failed. */
export function QueryFallback({ query, placeholderHeights }: QueryFallbackProps): ReactNode {
  if (query.isError) return <LoadErrorView onRetry={() => void query.refetch()} />;
  return <LoadingPlaceholder heights={placeholderHeights} />;
}
