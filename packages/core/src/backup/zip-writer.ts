import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import type { FileStore } from '../platform/file-store';
import type { Timestamp } from '../time/timestamp';

const COMPRESSION_LEVEL = 3;

export interface ZipWriter {
  /** Writes each chunk to the file before it takes the next one. */
  addEntry(
    name: string,
    method: 'stored' | 'deflate',
    chunks: AsyncIterable<Uint8Array> | Uint8Array[],
  ): Promise<void>;
  /** Returns the total size of the entries so far, before compression. */
  getUnpackedSize(): number;
  finishArchive(): Promise<void>;
}

export async function createZipWriter(
  files: FileStore,
  uri: string,
  modifiedAt: Timestamp,
): Promise<ZipWriter> {
  const pendingChunks: Uint8Array[] = [];
  let unpackedSize = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    if (chunk.length > 0) pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) await files.appendFile(uri, chunk);
  }

  await files.writeFile(uri, '');
  return {
    async addEntry(name, method, chunks) {
      const stream =
        method === 'deflate'
          ? new ZipDeflate(name, { level: COMPRESSION_LEVEL })
          : new ZipPassThrough(name);
      stream.mtime = modifiedAt;
      zip.add(stream);
      for await (const chunk of chunks) {
        unpackedSize += chunk.length;
        stream.push(chunk);
        await flushChunks();
      }
      stream.push(new Uint8Array(), true);
      await flushChunks();
    },
    getUnpackedSize: () => unpackedSize,
    async finishArchive() {
      zip.end();
      await flushChunks();
    },
  };
}
