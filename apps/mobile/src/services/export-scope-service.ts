import {
  selectReactionAggregates,
  type ReactionAggregates,
} from '@/db/repositories/export-repository';
import { selectMatchingPhotos } from '@/db/repositories/photo-repository';
import {
  MAX_REPORT_PHOTO_BYTES,
  MAX_REPORT_PHOTO_COUNT,
  type ExportScope,
} from '@dockleaf/core/export/export-scope';
import { resolveDateSelection, type DateSelection } from '@dockleaf/core/journal/journal-filters';
import type { FileStore } from '@dockleaf/core/platform/file-store';
import { getCalendarDate, type CalendarDate } from '@dockleaf/core/time/calendar-date';
import { getRangeInterval, type DateRange } from '@dockleaf/core/time/date-range';
import type { ServiceContext } from './app-services';

export interface ExportScopeQuery {
  dates: DateSelection;
  today: CalendarDate;
  timeZone: string;
}

export async function loadExportScope(
  { database, files }: ServiceContext,
  query: ExportScopeQuery,
): Promise<ExportScope> {
  const selectedRange = resolveDateSelection(query.dates, query.today);
  const criteria = { interval: selectedRange && getRangeInterval(selectedRange, query.timeZone) };
  const { aggregates, photoFileNames } = await database.runExclusive(async (connection) => ({
    aggregates: await selectReactionAggregates(connection, criteria),
    photoFileNames: await selectMatchingPhotos(connection, criteria),
  }));
  return {
    range: selectedRange ?? getJournalRange(aggregates, query),
    timeZone: query.timeZone,
    reactionCount: aggregates?.reactionCount ?? 0,
    lastUpdatedAt: aggregates?.lastUpdatedAt ?? null,
    photoCount: photoFileNames.length,
    exceedsPhotoLimit: await exceedsPhotoLimit(files, photoFileNames),
  };
}

/** Ends today, or later if a reaction does: a start time can be a few minutes in the future. */
function getJournalRange(
  aggregates: ReactionAggregates | null,
  { today, timeZone }: ExportScopeQuery,
): DateRange {
  if (!aggregates) return { startDate: today, endDate: today };
  const lastDate = getCalendarDate(aggregates.lastStartedAt, timeZone);
  return {
    startDate: getCalendarDate(aggregates.firstStartedAt, timeZone),
    endDate: lastDate > today ? lastDate : today,
  };
}

async function exceedsPhotoLimit(files: FileStore, fileNames: string[]): Promise<boolean> {
  if (fileNames.length > MAX_REPORT_PHOTO_COUNT) return true;
  let byteCount = 0;
  for (const fileName of fileNames) {
    byteCount += (await files.getFileSize(files.getFileUri('photos', fileName))) ?? 0;
  }
  return byteCount > MAX_REPORT_PHOTO_BYTES;
}
