import type { FileStore } from '../platform/file-store';
import {
  assertNotCancelled,
  createProgressCounter,
  type AdvanceProgress,
  type ProgressObserver,
} from '../progress';
import type { Reaction } from '../reaction/reaction';
import {
  BACKUP_FORMAT_NAME,
  BACKUP_FORMAT_VERSION,
  DOCUMENT_ENTRY_NAME,
  MAX_BACKUP_PHOTO_COUNT,
  MAX_BACKUP_PHOTO_SIZE,
  MAX_DOCUMENT_SIZE,
  MAX_UNPACKED_SIZE,
  PHOTO_ENTRY_PREFIX,
  type BackupDocument,
  type ReactionVersion,
} from './backup-format';
import { assertFieldLimits, assertReactionLimit, assertSizeLimit } from './backup-limits';
import { estimateWork } from './backup-progress';
import { createZipWriter, type ZipWriter } from './zip-writer';

export interface BackupSource extends Omit<BackupDocument, 'reactions'> {
  reactionCount: number;
  reactionBatches: AsyncIterable<Reaction[]>;
}

export interface BackupContents {
  reactionVersions: ReactionVersion[];
  photoFileNames: string[];
  /** Photos that a reaction lists but whose file does not exist. The backup omits them. */
  missingPhotoCount: number;
}

/** Writes the archive to `uri`, with one batch of reactions or one photo in memory at a time. */
export async function writeBackupArchive(
  files: FileStore,
  uri: string,
  source: BackupSource,
  observer: ProgressObserver,
): Promise<BackupContents> {
  assertReactionLimit(source.reactionCount);
  assertFieldLimits(source.customFields);
  const storedFileNames = new Set(await files.listFileNames('photos'));
  const advanceProgress = createProgressCounter(
    observer,
    estimateWork({ reactionCount: source.reactionCount, photoCount: storedFileNames.size }),
  );
  const contents: BackupContents = {
    reactionVersions: [],
    photoFileNames: [],
    missingPhotoCount: 0,
  };

  function includeReaction(reaction: Reaction): Reaction {
    const photoFileNames = reaction.photoFileNames.filter((name) => storedFileNames.has(name));
    contents.reactionVersions.push({ id: reaction.id, updatedAt: reaction.updatedAt });
    contents.photoFileNames.push(...photoFileNames);
    contents.missingPhotoCount += reaction.photoFileNames.length - photoFileNames.length;
    return { ...reaction, photoFileNames };
  }

  async function* readReactionBatches(): AsyncGenerator<Reaction[]> {
    for await (const batch of source.reactionBatches) {
      yield batch.map(includeReaction);
      await advanceProgress(estimateWork({ reactionCount: batch.length }));
    }
  }

  const zip = await createZipWriter(files, uri, source.createdAt);
  const documentChunks = encodeDocument({ ...source, reactionBatches: readReactionBatches() });
  await zip.addEntry(DOCUMENT_ENTRY_NAME, 'deflate', documentChunks);
  assertSizeLimit(zip.getUnpackedSize(), MAX_DOCUMENT_SIZE);
  await addPhotos(zip, files, contents.photoFileNames, advanceProgress);
  await zip.finishArchive();
  assertNotCancelled(observer);
  return contents;
}

/** Yields one JSON object, with each reaction on a line of its own. */
async function* encodeDocument(source: BackupSource): AsyncGenerator<Uint8Array> {
  const encoder = new TextEncoder();
  const headerProperties = JSON.stringify(buildHeader(source)).slice(1, -1);
  yield encoder.encode(`{${headerProperties},"reactions":[`);
  let separator = '\n';
  for await (const batch of source.reactionBatches) {
    yield encoder.encode(separator + batch.map((reaction) => JSON.stringify(reaction)).join(',\n'));
    separator = ',\n';
  }
  yield encoder.encode('\n]}\n');
}

/** Lists each property, so that device state such as `notificationIds` is not serialized. */
function buildHeader({ createdAt, reportSettings, customFields, reminders }: BackupSource): object {
  const { reportName, lastExportFormat } = reportSettings;
  return {
    format: BACKUP_FORMAT_NAME,
    version: BACKUP_FORMAT_VERSION,
    createdAt,
    reportSettings: { reportName, lastExportFormat },
    customFields: customFields.map(({ id, name, type, choices, archived }) => {
      return { id, name, type, choices, archived };
    }),
    reminders: reminders.map(({ id, label, time, weekdays, enabled }) => {
      return { id, label, time, weekdays, enabled };
    }),
  };
}

async function addPhotos(
  zip: ZipWriter,
  files: FileStore,
  fileNames: string[],
  advanceProgress: AdvanceProgress,
): Promise<void> {
  assertSizeLimit(fileNames.length, MAX_BACKUP_PHOTO_COUNT);
  for (const fileName of fileNames) {
    const uri = files.getFileUri('photos', fileName);
    const size = await files.getFileSize(uri);
    if (size === null) throw new Error(`Photo ${fileName} was deleted during the backup`);
    assertSizeLimit(size, MAX_BACKUP_PHOTO_SIZE);
    assertSizeLimit(zip.getUnpackedSize() + size, MAX_UNPACKED_SIZE);
    const content = await files.readBytes(uri, 0, size);
    await zip.addEntry(PHOTO_ENTRY_PREFIX + fileName, 'stored', [content]);
    await advanceProgress(estimateWork({ photoCount: 1 }));
  }
}
