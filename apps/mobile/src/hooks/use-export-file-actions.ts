import { messages } from '@/i18n/messages';
import { previewExportFile, shareExportFile } from '@/services/export-sharing-service';
import type { ExportFile } from '@dockleaf/core/export/export-file';
import { useServiceAction } from './use-service-action';

export interface ExportFileActions {
  shareFile: (file: ExportFile) => void;
  previewFile: (file: ExportFile) => void;
}

export function useExportFileActions(onFileMissing: () => void): ExportFileActions {
  function handleFailure(code: string): void {
    if (code === 'file_missing') onFileMissing();
  }

  const shareAction = useServiceAction(shareExportFile, {
    errorMessages: messages.export.shareErrors,
    onFailure: handleFailure,
  });
  const previewAction = useServiceAction(previewExportFile, {
    errorMessages: messages.export.previewErrors,
    onFailure: handleFailure,
  });
  return { shareFile: shareAction.execute, previewFile: previewAction.execute };
}
