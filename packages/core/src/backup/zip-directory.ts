// Neither of fflate's ZIP readers fits. `unzipSync` needs the whole archive in memory, and `Unzip`
// ends an entry wherever its bytes resemble a header, which those of a photo can. Neither exposes
// the checksums. The offsets below are those of section 4.3 of the ZIP specification.
import type { FileStore } from '../platform/file-store';
import { BackupError } from './backup-error';
import { MEGABYTE } from './backup-format';

const LOCAL_HEADER = { signature: 0x04034b50, length: 30, nameLength: 26, extraLength: 28 };
const END_RECORD = {
  signature: 0x06054b50,
  length: 22,
  entryCount: 10,
  directorySize: 12,
  directoryOffset: 16,
};
const DIRECTORY_HEADER = {
  signature: 0x02014b50,
  length: 46,
  flags: 8,
  method: 10,
  checksum: 16,
  compressedSize: 20,
  size: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  headerOffset: 42,
};

const MAX_COMMENT_LENGTH = 0xffff;
const MAX_DIRECTORY_SIZE = 16 * MEGABYTE;
const ENCRYPTED_FLAG = 1;
/** Stands for a size or an offset that is stored in a ZIP64 record. */
const ZIP64_MARKER = 0xffffffff;

export interface ZipSource {
  files: FileStore;
  uri: string;
}

export interface ZipEntry {
  /** The separator is `/`, also where a Windows tool wrote a backslash. */
  name: string;
  method: number;
  checksum: number;
  compressedSize: number;
  size: number;
  headerOffset: number;
}

/** Reads the central directory, and none of the entries' data. */
export async function listZipEntries(source: ZipSource): Promise<ZipEntry[]> {
  const endRecord = await readEndRecord(source);
  const entryCount = endRecord.getUint16(END_RECORD.entryCount, true);
  const directorySize = endRecord.getUint32(END_RECORD.directorySize, true);
  const directoryOffset = endRecord.getUint32(END_RECORD.directoryOffset, true);
  if (directoryOffset === ZIP64_MARKER) throw new BackupError('archive_unsupported');
  if (directorySize > MAX_DIRECTORY_SIZE) throw new BackupError('size_limit_exceeded');

  const entries: ZipEntry[] = [];
  let header = await readView(source, directoryOffset, directorySize);
  while (entries.length < entryCount) {
    const headerLength = getDirectoryHeaderLength(header);
    entries.push(parseDirectoryHeader(header));
    header = sliceView(header, headerLength);
  }
  return entries;
}

export async function readDataOffset(source: ZipSource, entry: ZipEntry): Promise<number> {
  const header = await readView(source, entry.headerOffset, LOCAL_HEADER.length);
  if (!startsWithRecord(header, LOCAL_HEADER)) throw new BackupError('file_damaged');
  const nameLength = header.getUint16(LOCAL_HEADER.nameLength, true);
  const extraLength = header.getUint16(LOCAL_HEADER.extraLength, true);
  return entry.headerOffset + LOCAL_HEADER.length + nameLength + extraLength;
}

async function readEndRecord(source: ZipSource): Promise<DataView> {
  const fileSize = await source.files.getFileSize(source.uri);
  if (fileSize === null) throw new Error(`No file exists at uri ${source.uri}`);
  if (fileSize === 0) throw new BackupError('file_empty');

  const tailLength = Math.min(fileSize, END_RECORD.length + MAX_COMMENT_LENGTH);
  const tail = await readView(source, fileSize - tailLength, tailLength);
  for (let offset = tailLength - END_RECORD.length; offset >= 0; offset -= 1) {
    if (tail.getUint32(offset, true) === END_RECORD.signature) return sliceView(tail, offset);
  }

  const head = await readView(source, 0, LOCAL_HEADER.length);
  throw new BackupError(startsWithRecord(head, LOCAL_HEADER) ? 'file_truncated' : 'file_not_zip');
}

function getDirectoryHeaderLength(header: DataView): number {
  if (!startsWithRecord(header, DIRECTORY_HEADER)) throw new BackupError('file_damaged');
  const length =
    DIRECTORY_HEADER.length +
    header.getUint16(DIRECTORY_HEADER.nameLength, true) +
    header.getUint16(DIRECTORY_HEADER.extraLength, true) +
    header.getUint16(DIRECTORY_HEADER.commentLength, true);
  if (length > header.byteLength) throw new BackupError('file_damaged');
  return length;
}

function parseDirectoryHeader(header: DataView): ZipEntry {
  if (header.getUint16(DIRECTORY_HEADER.flags, true) & ENCRYPTED_FLAG) {
    throw new BackupError('archive_encrypted');
  }
  const nameBytes = new Uint8Array(
    header.buffer,
    header.byteOffset + DIRECTORY_HEADER.length,
    header.getUint16(DIRECTORY_HEADER.nameLength, true),
  );
  const entry = {
    name: new TextDecoder().decode(nameBytes).replaceAll('\\', '/'),
    method: header.getUint16(DIRECTORY_HEADER.method, true),
    checksum: header.getUint32(DIRECTORY_HEADER.checksum, true),
    compressedSize: header.getUint32(DIRECTORY_HEADER.compressedSize, true),
    size: header.getUint32(DIRECTORY_HEADER.size, true),
    headerOffset: header.getUint32(DIRECTORY_HEADER.headerOffset, true),
  };
  if ([entry.compressedSize, entry.size, entry.headerOffset].includes(ZIP64_MARKER)) {
    throw new BackupError('archive_unsupported');
  }
  return entry;
}

function startsWithRecord(view: DataView, record: { signature: number; length: number }): boolean {
  return view.byteLength >= record.length && view.getUint32(0, true) === record.signature;
}

async function readView(source: ZipSource, offset: number, length: number): Promise<DataView> {
  const bytes = await source.files.readBytes(source.uri, offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function sliceView(view: DataView, offset: number): DataView {
  return new DataView(view.buffer, view.byteOffset + offset, view.byteLength - offset);
}
