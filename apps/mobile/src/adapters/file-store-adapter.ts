import { Directory, File, FileMode, Paths } from 'expo-file-system';
import {
  encodeFileName,
  type FileStore,
  type StorageDirectory,
} from '@dockleaf/core/platform/file-store';

/** The app's own cache directories, then those that the Expo modules write to on both platforms. */
const TEMPORARY_DIRECTORY_NAMES = [
  'exports',
  'backups',
  'Print',
  'ImagePicker',
  'ImageManipulator',
  'DocumentPicker',
];

export const fileStoreAdapter: FileStore = {
  // `new File(directory, fileName)` leaves `[`, `]` and `|` unescaped, and Android rejects that URI.
  getFileUri: (directory, fileName) => getDirectoryUri(directory) + encodeFileName(fileName),
  // `list()` would block the JavaScript thread to create a native object for each file.
  listFileNames: async (directory) => new Directory(getDirectoryUri(directory)).info().files ?? [],
  async getFileSize(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },
  getImageSource: async (uri) => (new File(uri).exists ? uri : null),
  async readBytes(uri, offset, length) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
  readBase64: async (uri) => new File(uri).base64(),
  async writeFile(uri, content) {
    const file = new File(uri);
    file.create({ intermediates: true, overwrite: true });
    appendContent(file, content);
  },
  async appendFile(uri, content) {
    const file = new File(uri);
    // The system can purge the cache between two calls. Android would then start a new file.
    if (!file.exists) throw new Error(`No file exists at uri ${uri}`);
    appendContent(file, content);
  },
  async moveFile(sourceUri, targetUri) {
    // `overwrite` deletes the target first, which here would be the only copy.
    if (sourceUri === targetUri) return;
    const target = new File(targetUri);
    target.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).move(target, { overwrite: true });
  },
  deleteFile: async (uri) => deleteIfPresent(new File(uri)),
  async deleteTemporaryFiles() {
    await Promise.all(
      TEMPORARY_DIRECTORY_NAMES.map((name) => deleteIfPresent(new Directory(Paths.cache, name))),
    );
  },
};

function getDirectoryUri(directory: StorageDirectory): string {
  return Paths.join(directory === 'photos' ? Paths.document : Paths.cache, `${directory}/`);
}

/**
 * Writes through a handle, which throws when the disk is full. `File.write` then raises an
 * Objective-C exception when it appends on iOS, and ignores a partial write of bytes on Android.
 */
function appendContent(file: File, content: string | Uint8Array): void {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(typeof content === 'string' ? new TextEncoder().encode(content) : content);
  } finally {
    handle.close();
  }
}

async function deleteIfPresent(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
}
