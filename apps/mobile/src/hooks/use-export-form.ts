import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { messages } from '@/i18n/messages';
import { rememberExportOptions } from '@/services/export-service';
import {
  DEFAULT_EXPORT_OPTIONS,
  exportOptionsSchema,
  type ExportOptions,
} from '@dockleaf/core/export/export-options';
import { useServices } from './use-services';
import { useSnackbar } from './use-snackbar';

/** The format and the name are stored as they change, so leaving the screen loses no typed text. */
export function useExportForm(): UseFormReturn<ExportOptions> {
  const context = useServices();
  const showSnackbar = useSnackbar();
  const { lastExportFormat, reportName } = context.stores.settings.getState();
  const form = useForm<ExportOptions>({
    defaultValues: { ...DEFAULT_EXPORT_OPTIONS, format: lastExportFormat, reportName },
    resolver: zodResolver(exportOptionsSchema),
    mode: 'onChange',
  });

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        name: ['format', 'reportName'],
        formState: { values: true },
        callback({ values }) {
          rememberExportOptions(context, values).catch((error: unknown) => {
            context.logError(error);
            showSnackbar(messages.export.rememberError);
          });
        },
      }),
    [subscribe, context, showSnackbar],
  );
  return form;
}
