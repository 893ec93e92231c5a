import { useEffect } from 'react';
import { deleteStaleFiles } from '@/services/file-cleanup-service';
import { PRESS_GUARD_MS } from './use-press-guard';
import { useServices } from './use-services';

/**
 * Starts the cleanup when the first screen begins to accept presses: after that screen has queued
 * its queries, and before the user can start an import, an export or a restore.
 */
export function useFileCleanup(): void {
  const context = useServices();
  useEffect(() => {
    const timer = setTimeout(() => void deleteStaleFiles(context), PRESS_GUARD_MS);
    return () => clearTimeout(timer);
  }, [context]);
}
