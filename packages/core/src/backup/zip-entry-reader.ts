import { Inflate, ZipPassThrough } from 'fflate';
import { BackupError, decodeOrFail } from './backup-error';
import { readDataOffset, type ZipEntry, type ZipSource } from './zip-directory';

const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;

const STORED_CHUNK_SIZE = 512 * 1024;
/** DEFLATE expands by at most 1032 times, so one chunk inflates to at most 17 MB. */
const DEFLATED_CHUNK_SIZE = 16 * 1024;
/** Twice the largest stored block, which is the most that a valid stream consumes without output. */
const MAX_INPUT_WITHOUT_OUTPUT = 128 * 1024;

/**
 * Yields the unpacked content of `entry`. Fails as soon as it exceeds the declared size, and after
 * the last chunk if its checksum differs, so the caller must not commit anything before then.
 */
export async function* readZipEntry(
  source: ZipSource,
  entry: ZipEntry,
): AsyncGenerator<Uint8Array> {
  // This stream is fflate's only public access to its CRC-32.
  const checksumStream = new ZipPassThrough(entry.name);
  checksumStream.ondata = () => {};

  for await (const chunk of readUnpackedChunks(source, entry)) {
    if (checksumStream.size + chunk.length > entry.size) throw new BackupError('file_damaged');
    checksumStream.push(chunk);
    yield chunk;
  }

  checksumStream.push(new Uint8Array(), true);
  if (checksumStream.size !== entry.size || checksumStream.crc >>> 0 !== entry.checksum) {
    throw new BackupError('file_damaged');
  }
}

function readUnpackedChunks(source: ZipSource, entry: ZipEntry): AsyncGenerator<Uint8Array> {
  switch (entry.method) {
    case STORED_METHOD:
      return readRawChunks(source, entry, STORED_CHUNK_SIZE);
    case DEFLATE_METHOD:
      return inflateChunks(readRawChunks(source, entry, DEFLATED_CHUNK_SIZE));
    default:
      throw new BackupError('archive_unsupported');
  }
}

async function* readRawChunks(
  source: ZipSource,
  entry: ZipEntry,
  chunkSize: number,
): AsyncGenerator<Uint8Array> {
  const dataOffset = await readDataOffset(source, entry);
  for (let offset = 0; offset < entry.compressedSize; offset += chunkSize) {
    const length = Math.min(chunkSize, entry.compressedSize - offset);
    const chunk = await source.files.readBytes(source.uri, dataOffset + offset, length);
    if (chunk.length < length) throw new BackupError('file_damaged');
    yield chunk;
  }
}

async function* inflateChunks(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
  const outputChunks: Uint8Array[] = [];
  let inputWithoutOutput = 0;
  const inflater = new Inflate((chunk) => {
    if (chunk.length === 0) return;
    outputChunks.push(chunk);
    inputWithoutOutput = 0;
  });

  for await (const chunk of chunks) {
    inputWithoutOutput += chunk.length;
    decodeOrFail(() => inflater.push(chunk), 'file_damaged');
    // fflate would buffer without limit whatever follows the end of the stream.
    if (inputWithoutOutput > MAX_INPUT_WITHOUT_OUTPUT) throw new BackupError('file_damaged');
    yield* outputChunks.splice(0);
  }
}
