/** `photos` is permanent storage. `exports` and `backups` are in the cache. */
export type StorageDirectory = 'photos' | 'exports' | 'backups';

export interface FileStore {
  /** Throws when `fileName` is not a single path segment. */
  getFileUri(directory: StorageDirectory, fileName: string): string;
  listFileNames(directory: StorageDirectory): Promise<string[]>;
  /** Resolves to the size in bytes, or to null when the file does not exist. */
  getFileSize(uri: string): Promise<number | null>;
  /** Resolves to a URI that an image view can load, or to null when the file does not exist. */
  getImageSource(uri: string): Promise<string | null>;
  /** Resolves to fewer than `length` bytes at the end of the file. */
  readBytes(uri: string, offset: number, length: number): Promise<Uint8Array>;
  readBase64(uri: string): Promise<string>;
  /** Creates or replaces the file. A string is written as UTF-8. */
  writeFile(uri: string, content: string | Uint8Array): Promise<void>;
  /** Rejects when the file does not exist. */
  appendFile(uri: string, content: string | Uint8Array): Promise<void>;
  /** Replaces any file at `targetUri`. */
  moveFile(sourceUri: string, targetUri: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(uri: string): Promise<void>;
  /** Deletes exports, backups, and the files that the print and picker modules leave in the cache. */
  deleteTemporaryFiles(): Promise<void>;
}

/** Encodes `fileName` as the last segment of a file URI. */
export function encodeFileName(fileName: string): string {
  if (fileName.includes('/') || ['', '.', '..'].includes(fileName)) {
    throw new Error(`fileName "${fileName}" is not a single path segment`);
  }
  return encodeURIComponent(fileName);
}
