import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileStore, StorageDirectory } from '@dockleaf/core/platform/file-store';

/** The app's own cache directories, then those that the Expo modules write to. */
const TEMPORARY_DIRECTORY_NAMES = [
  'exports',
  'backups',
  'Print',
  'ImagePicker',
  'ImageManipulator',
  'DocumentPicker',
];

export const fileStoreAdapter: FileStore = {
  getFileUri: (directory, fileName) => new File(getDirectory(directory), fileName).uri,
  async listFileNames(directoryName) {
    const directory = getDirectory(directoryName);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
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
    file.write(content);
  },
  async appendFile(uri, content) {
    new File(uri).write(content, { append: true });
  },
  async moveFile(sourceUri, targetUri) {
    const target = new File(targetUri);
    target.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).move(target, { overwrite: true });
  },
  async deleteFile(uri) {
    deleteIfPresent(new File(uri));
  },
  async deleteTemporaryFiles() {
    for (const name of TEMPORARY_DIRECTORY_NAMES) deleteIfPresent(new Directory(Paths.cache, name));
  },
};

function getDirectory(name: StorageDirectory): Directory {
  return new Directory(name === 'photos' ? Paths.document : Paths.cache, name);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
