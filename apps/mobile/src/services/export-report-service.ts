import { selectCustomFields } from '@/db/repositories/custom-field-repository';
import { selectReactionBatches } from '@/db/repositories/reaction-read-repository';
import type { ExportOptions } from '@dockleaf/core/export/export-options';
import type { ExportScope } from '@dockleaf/core/export/export-scope';
import type { Report, ReportPhotos } from '@dockleaf/core/export/report';
import { reportProgress } from '@dockleaf/core/progress';
import type { Reaction } from '@dockleaf/core/reaction/reaction';
import { getRangeInterval } from '@dockleaf/core/time/date-range';
import type { ServiceContext } from './app-services';
import { createStageObserver, type ExportTask } from './export-task';

export function loadReport(
  { database, stores }: ServiceContext,
  { range, timeZone, reactionCount }: ExportScope,
  task: ExportTask,
): Promise<Report> {
  const { uses24HourClock, decimalSeparator } = stores.locale.getState();
  const interval = getRangeInterval(range, timeZone);
  const observer = createStageObserver(task, 'reading');
  return database.runExclusive(async (connection) => {
    const reactions: Reaction[] = [];
    for await (const batch of selectReactionBatches(connection, { interval })) {
      reactions.push(...applyNotesOption(batch, task.options));
      reportProgress(observer, reactions.length / reactionCount);
    }
    return {
      range,
      timeZone,
      uses24HourClock,
      decimalSeparator,
      reportName: task.options.reportName,
      customFields: await selectCustomFields(connection),
      reactions,
    };
  });
}

/** Leaves out a photo whose file is missing or unreadable. */
export async function loadReportPhotos(
  { files, logError }: ServiceContext,
  { reactions }: Report,
): Promise<ReportPhotos> {
  const photos = new Map<string, string>();
  for (const fileName of reactions.flatMap(({ photoFileNames }) => photoFileNames)) {
    try {
      photos.set(fileName, await files.readBase64(files.getFileUri('photos', fileName)));
    } catch (error) {
      logError(error);
    }
  }
  return photos;
}

/** Excluded notes are removed here, so that no renderer can show them. */
function applyNotesOption(reactions: Reaction[], { includeNotes }: ExportOptions): Reaction[] {
  return includeNotes ? reactions : reactions.map((reaction) => ({ ...reaction, notes: '' }));
}
