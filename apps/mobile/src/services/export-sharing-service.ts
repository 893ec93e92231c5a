import { EXPORT_MIME_TYPES, type ExportFile } from '@dockleaf/core/export/export-file';
import { buildMessageUrl, type MessageRequest } from '@dockleaf/core/export/export-message';
import { createFailure, createSuccess, type Result } from '@dockleaf/core/result';
import type { ServiceContext } from './app-services';
import { openComposer } from './composer-service';
import { hasEntitlement } from './entitlement-service';

type FileResult = Result<void, 'subscription_required' | 'file_missing'>;

export function shareExportFile(context: ServiceContext, file: ExportFile): Promise<FileResult> {
  return openExportFile(context, file, (uri) =>
    context.shareSheet.shareFile(uri, EXPORT_MIME_TYPES[file.format]),
  );
}

export function previewExportFile(context: ServiceContext, file: ExportFile): Promise<FileResult> {
  return openExportFile(context, file, (uri) => context.printer.openPreview(uri));
}

export async function composeExportMessage(
  context: ServiceContext,
  request: MessageRequest,
): Promise<Result<void, 'subscription_required' | 'message_too_long'>> {
  if (!hasEntitlement(context)) return createFailure('subscription_required');
  const url = buildMessageUrl(request);
  if (!url.ok) return url;
  await openComposer(context, url.value);
  return createSuccess();
}

/** The system can empty the cache while the app is in the background. */
async function openExportFile(
  context: ServiceContext,
  { uri }: ExportFile,
  openUri: (uri: string) => Promise<void>,
): Promise<FileResult> {
  if (!hasEntitlement(context)) return createFailure('subscription_required');
  if ((await context.files.getFileSize(uri)) === null) return createFailure('file_missing');
  await openUri(uri);
  return createSuccess();
}
