import { createProgressCounter, type AdvanceProgress, type ProgressObserver } from '../progress';
import { parseBackupDocument } from './backup-document';
import { BackupError, decodeOrFail } from './backup-error';
import {
  DOCUMENT_ENTRY_NAME,
  MAX_BACKUP_PHOTO_COUNT,
  MAX_BACKUP_PHOTO_SIZE,
  MAX_DOCUMENT_SIZE,
  MAX_UNPACKED_SIZE,
  PHOTO_ENTRY_PREFIX,
  type BackupDocument,
} from './backup-format';
import { assertSizeLimit } from './backup-limits';
import { createComplexityCheck } from './json-complexity';
import { listZipEntries, type ZipEntry, type ZipSource } from './zip-directory';
import { readZipEntry } from './zip-entry-reader';

/** A file whose document and photos are all valid. */
export interface BackupArchive extends ZipSource {
  document: BackupDocument;
  photoEntriesByFileName: Map<string, ZipEntry>;
}

/** Validates the whole file, and writes nothing. */
export async function readBackupArchive(
  source: ZipSource,
  observer: ProgressObserver,
): Promise<BackupArchive> {
  const entries = await listZipEntries(source);
  const documentEntry = findDocumentEntry(entries);
  const unpackedSize = entries.reduce((total, entry) => total + entry.size, 0);
  assertSizeLimit(unpackedSize, MAX_UNPACKED_SIZE);
  assertSizeLimit(documentEntry.size, MAX_DOCUMENT_SIZE);

  // The unit is bytes. The document counts twice, because it is unpacked and then validated.
  const advanceProgress = createProgressCounter(observer, unpackedSize + documentEntry.size);
  const document = await parseBackupDocument(
    await readJsonEntry(source, documentEntry, advanceProgress),
    (fraction) => advanceProgress(fraction * documentEntry.size),
  );
  const photoEntriesByFileName = indexPhotoEntries(entries, documentEntry);
  const archive = { ...source, document, photoEntriesByFileName };
  await verifyPhotos(archive, advanceProgress);
  return archive;
}

export async function extractBackupPhoto(
  archive: BackupArchive,
  fileName: string,
  targetUri: string,
): Promise<void> {
  await archive.files.writeFile(targetUri, '');
  for await (const chunk of readPhotoEntry(archive, fileName)) {
    await archive.files.appendFile(targetUri, chunk);
  }
}

/** A backup that was unzipped and zipped again has its document inside a directory. */
function findDocumentEntry(entries: ZipEntry[]): ZipEntry {
  const [entry, secondEntry] = entries.filter(
    ({ name }) => name.split('/').at(-1) === DOCUMENT_ENTRY_NAME,
  );
  if (!entry) throw new BackupError('file_foreign');
  if (secondEntry) throw new BackupError('archive_ambiguous');
  return entry;
}

function indexPhotoEntries(entries: ZipEntry[], documentEntry: ZipEntry): Map<string, ZipEntry> {
  const prefix = documentEntry.name.slice(0, -DOCUMENT_ENTRY_NAME.length) + PHOTO_ENTRY_PREFIX;
  const photoEntries = entries.filter(({ name }) => name.startsWith(prefix));
  return new Map(photoEntries.map((entry) => [entry.name.slice(prefix.length), entry]));
}

async function readJsonEntry(
  source: ZipSource,
  entry: ZipEntry,
  advanceProgress: AdvanceProgress,
): Promise<unknown> {
  const content = new Uint8Array(entry.size);
  const checkComplexity = createComplexityCheck();
  let offset = 0;
  for await (const chunk of readZipEntry(source, entry)) {
    checkComplexity(chunk);
    content.set(chunk, offset);
    offset += chunk.length;
    await advanceProgress(chunk.length);
  }
  // The decoder drops a byte order mark. Without `fatal`, another encoding would garble text silently.
  const decoder = new TextDecoder('utf-8', { fatal: true });
  return decodeOrFail(() => JSON.parse(decoder.decode(content)), 'document_malformed');
}

async function verifyPhotos(
  archive: BackupArchive,
  advanceProgress: AdvanceProgress,
): Promise<void> {
  const fileNames = archive.document.reactions.flatMap((reaction) => reaction.photoFileNames);
  assertSizeLimit(fileNames.length, MAX_BACKUP_PHOTO_COUNT);
  for (const fileName of fileNames) {
    for await (const chunk of readPhotoEntry(archive, fileName)) {
      await advanceProgress(chunk.length);
    }
  }
}

function readPhotoEntry(archive: BackupArchive, fileName: string): AsyncGenerator<Uint8Array> {
  const entry = archive.photoEntriesByFileName.get(fileName);
  if (!entry) throw new BackupError('photo_missing');
  assertSizeLimit(entry.size, MAX_BACKUP_PHOTO_SIZE);
  return readZipEntry(archive, entry);
}
