import { fromByteArray } from 'base64-js';
import {
  encodeFileName,
  type FileStore,
  type StorageDirectory,
} from '@dockleaf/core/platform/file-store';

/** The fakes of the print and picker modules write below this URI, as the real modules do. */
export const FAKE_CACHE_URI = 'file:///cache/';

export const FAKE_PHOTOS_URI = 'file:///documents/photos/';

export interface FakeFileStore extends FileStore {
  contentsByUri: Map<string, Uint8Array>;
}

/** Keeps files in memory. */
export function createFakeFileStore(): FakeFileStore {
  const contentsByUri = new Map<string, Uint8Array>();

  function getContent(uri: string): Uint8Array {
    const content = contentsByUri.get(uri);
    if (!content) throw new Error(`No file exists at uri ${uri}`);
    return content;
  }

  function listUris(prefix: string): string[] {
    return [...contentsByUri.keys()].filter((uri) => uri.startsWith(prefix));
  }

  return {
    contentsByUri,
    getFileUri: (directory, fileName) => getDirectoryUri(directory) + encodeFileName(fileName),
    async listFileNames(directory) {
      const prefix = getDirectoryUri(directory);
      return listUris(prefix).map((uri) => decodeURIComponent(uri.slice(prefix.length)));
    },
    getFileSize: async (uri) => contentsByUri.get(uri)?.length ?? null,
    getImageSource: async (uri) =>
      contentsByUri.has(uri) ? `data:image/jpeg;base64,${fromByteArray(getContent(uri))}` : null,
    readBytes: async (uri, offset, length) => getContent(uri).slice(offset, offset + length),
    readBase64: async (uri) => fromByteArray(getContent(uri)),
    async writeFile(uri, content) {
      contentsByUri.set(uri, encodeContent(content));
    },
    async appendFile(uri, content) {
      contentsByUri.set(uri, appendBytes(getContent(uri), encodeContent(content)));
    },
    async moveFile(sourceUri, targetUri) {
      const content = getContent(sourceUri);
      contentsByUri.delete(sourceUri);
      contentsByUri.set(targetUri, content);
    },
    async deleteFile(uri) {
      contentsByUri.delete(uri);
    },
    async deleteTemporaryFiles() {
      for (const uri of listUris(FAKE_CACHE_URI)) contentsByUri.delete(uri);
    },
  };
}

function getDirectoryUri(directory: StorageDirectory): string {
  return directory === 'photos' ? FAKE_PHOTOS_URI : `${FAKE_CACHE_URI}${directory}/`;
}

function encodeContent(content: string | Uint8Array): Uint8Array {
  return typeof content === 'string' ? new TextEncoder().encode(content) : new Uint8Array(content);
}

/** Returns a view of a buffer that doubles when it is full, so appends take amortized linear time. */
function appendBytes(existingBytes: Uint8Array, addedBytes: Uint8Array): Uint8Array {
  const length = existingBytes.length + addedBytes.length;
  let { buffer } = existingBytes;
  if (length > buffer.byteLength) {
    buffer = new ArrayBuffer(Math.max(length, 2 * buffer.byteLength));
    new Uint8Array(buffer).set(existingBytes);
  }
  const bytes = new Uint8Array(buffer, 0, length);
  bytes.set(addedBytes, existingBytes.length);
  return bytes;
}
