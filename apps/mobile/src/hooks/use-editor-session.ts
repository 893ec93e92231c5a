import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import {
  loadEditorSession,
  type EditorSession,
  type EditorSource,
} from '@/services/editor-service';
import { useServices } from './use-services';

/** Loads once for each mounted Editor. A reload would replace the form's ID and start time. */
export function useEditorSession(source: EditorSource): UseQueryResult<EditorSession | null> {
  const context = useServices();
  const editorId = useId();
  return useQuery({
    queryKey: ['editorSession', editorId],
    queryFn: () => loadEditorSession(context, source),
    staleTime: 'static',
  });
}
