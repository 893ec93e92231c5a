import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { loadPhotoUri } from '@/services/photo-service';
import { useServices } from './use-services';

type PhotoFile =
  | { status: 'loading' }
  | { status: 'missing' }
  | { status: 'unreadable'; retryLoad: () => void }
  /** The image view calls `reportError` when it cannot decode the file. */
  | { status: 'loaded'; uri: string; reportError: () => void };

export function usePhotoFile(fileName: string): PhotoFile {
  const context = useServices();
  const [hasDecodeError, setHasDecodeError] = useState(false);
  const { data, isError, refetch } = useQuery({
    queryKey: ['photoUri', fileName],
    queryFn: () => loadPhotoUri(context, fileName),
  });

  function retryLoad(): void {
    setHasDecodeError(false);
    void refetch();
  }

  if (data === null) return { status: 'missing' };
  if (isError || hasDecodeError) return { status: 'unreadable', retryLoad };
  if (data === undefined) return { status: 'loading' };
  return { status: 'loaded', uri: data, reportError: () => setHasDecodeError(true) };
}
