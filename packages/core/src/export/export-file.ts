import type { ExportFormat } from '../settings/settings';
import { findUniqueFileName } from '../text/unique-name';
import type { DateRange } from '../time/date-range';
import type { ExportScope } from './export-scope';
import type { Report } from './report';

export const EXPORT_MIME_TYPES: Record<ExportFormat, string> = {
  pdf: 'application/pdf',
  csv: 'text/csv',
  html: 'text/html',
  txt: 'text/plain',
};

export interface ExportFile {
  uri: string;
  format: ExportFormat;
  byteCount: number;
  /** The scope at the time of generation. The file is stale once the current scope differs. */
  scope: ExportScope;
  /** The content of the file, from which a message body is rendered. */
  report: Report;
}

export function createExportFileName(
  { startDate, endDate }: DateRange,
  format: ExportFormat,
  existingFileNames: string[],
): string {
  const baseName = `Allergy-journal_${startDate}_to_${endDate}`;
  return findUniqueFileName(baseName, format, existingFileNames);
}
