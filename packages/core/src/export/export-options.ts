import { z } from 'zod';
import type { DateSelection } from '../journal/journal-filters';
import { EXPORT_FORMATS, MAX_REPORT_NAME_LENGTH, type ExportFormat } from '../settings/settings';
import { createTextSchema } from '../text/text-schema';

export const exportOptionsSchema = z.object({
  dates: z.custom<DateSelection>(),
  format: z.enum(EXPORT_FORMATS),
  includeNotes: z.boolean(),
  includePhotos: z.boolean(),
  reportName: createTextSchema(MAX_REPORT_NAME_LENGTH, 'report_name_too_long'),
});

export type ExportOptions = z.infer<typeof exportOptionsSchema>;

export const DEFAULT_EXPORT_OPTIONS: ExportOptions = {
  dates: { type: 'recent', dayCount: 90 },
  format: 'pdf',
  includeNotes: true,
  includePhotos: false,
  reportName: '',
};

export function supportsPhotos(format: ExportFormat): boolean {
  return format === 'pdf' || format === 'html';
}

export function shouldEmbedPhotos({ format, includePhotos }: ExportOptions): boolean {
  return includePhotos && supportsPhotos(format);
}
