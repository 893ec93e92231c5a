import { QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { ServicesReactContext } from '@/hooks/use-services';
import { createServiceContext, type AppServices } from '@/services/app-services';

interface ServicesProviderProps {
  services: AppServices;
  children: ReactNode;
}

/** Owns the stores and the query cache of one run of the app. */
export function ServicesProvider({ services, children }: ServicesProviderProps): ReactNode {
  const [context] = useState(() => createServiceContext(services));
  const [queryClient] = useState(() => createQueryClient(services));
  return (
    <ServicesReactContext value={context}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesReactContext>
  );
}

function createQueryClient({ logError }: AppServices): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: (error) => logError(error) }),
    // Queries are local, so they need no network and no retry. With `gcTime: 0`, a screen that
    // mounts never starts from outdated data.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: 0, refetchOnWindowFocus: false },
    },
  });
}
