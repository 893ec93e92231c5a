import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';
import { Directory, File, Paths, type FileHandle } from 'expo-file-system';
import type { FileStore } from '@dockleaf/core/platform/file-store';
import { createFakeFileStore } from '@dockleaf/dev/fakeFileStore';
import { fileStoreAdapter } from './file-store-adapter';

// expo-file-system runs on the in-memory native module that it ships for Jest.
afterEach(() => {
  jest.restoreAllMocks();
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) entry.delete();
});

describe.each([
  ['fileStoreAdapter', () => fileStoreAdapter],
  ['createFakeFileStore', createFakeFileStore],
])('the FileStore contract of %s', (_name, createFileStore) => {
  let files: FileStore;
  let exportUri: string;
  let photoUri: string;

  beforeEach(() => {
    files = createFileStore();
    exportUri = files.getFileUri('exports', 'Allergy report.txt');
    photoUri = files.getFileUri('photos', 'rash.jpg');
  });

  async function readText(uri: string, offset = 0, length = 100) {
    return Buffer.from(await files.readBytes(uri, offset, length)).toString();
  }

  it('writes a string as UTF-8', async () => {
    await files.writeFile(exportUri, '\uFEFFCrème 花生');

    expect(await files.readBase64(exportUri)).toBe(
      Buffer.from('\uFEFFCrème 花生').toString('base64'),
    );
  });

  it('replaces a longer file', async () => {
    await files.writeFile(exportUri, 'a long report');

    await files.writeFile(exportUri, 'short');

    expect(await readText(exportUri)).toBe('short');
  });

  it('distinguishes an empty file from a missing file', async () => {
    await files.writeFile(exportUri, '');

    expect(await files.getFileSize(exportUri)).toBe(0);
    expect(await files.getFileSize(photoUri)).toBeNull();
  });

  it('appends strings and views of a buffer in order', async () => {
    await files.writeFile(exportUri, 'abc');

    await files.appendFile(exportUri, 'd');
    await files.appendFile(exportUri, new TextEncoder().encode('-e-').subarray(1, 2));
    await files.appendFile(exportUri, 'fghijklmnop');

    expect(await readText(exportUri)).toBe('abcdefghijklmnop');
  });

  it('rejects an append to a deleted file', async () => {
    await files.writeFile(exportUri, 'start');
    await files.deleteFile(exportUri);

    await expect(files.appendFile(exportUri, 'end')).rejects.toThrow('No file exists');
  });

  it.each([
    [1, 2, 'bc'],
    [3, 10, 'de'],
    [5, 10, ''],
    [9, 10, ''],
  ])('reads offset %i, length %i of "abcde" as "%s"', async (offset, length, expected) => {
    await files.writeFile(exportUri, 'abcde');

    expect(await readText(exportUri, offset, length)).toBe(expected);
  });

  it('rejects a read of a missing file', async () => {
    await expect(files.readBytes(exportUri, 0, 1)).rejects.toThrow();
    await expect(files.readBase64(exportUri)).rejects.toThrow();
  });

  it('has no image source for a missing file', async () => {
    expect(await files.getImageSource(photoUri)).toBeNull();
  });

  it('moves a file into a directory that does not exist yet', async () => {
    await files.writeFile(exportUri, 'new');

    await files.moveFile(exportUri, photoUri);

    expect(await readText(photoUri)).toBe('new');
    expect(await files.getFileSize(exportUri)).toBeNull();
  });

  it('replaces the target of a move', async () => {
    await files.writeFile(exportUri, 'new');
    await files.writeFile(photoUri, 'previous');

    await files.moveFile(exportUri, photoUri);

    expect(await readText(photoUri)).toBe('new');
  });

  it('keeps a file that is moved onto itself', async () => {
    await files.writeFile(photoUri, 'photo');

    await files.moveFile(photoUri, photoUri);

    expect(await readText(photoUri)).toBe('photo');
  });

  it('ignores the deletion of a missing file', async () => {
    await expect(files.deleteFile(photoUri)).resolves.toBeUndefined();
  });

  it('lists nothing before the first write', async () => {
    expect(await files.listFileNames('photos')).toEqual([]);
  });

  it('lists only the requested directory', async () => {
    await files.writeFile(exportUri, 'report');
    await files.writeFile(photoUri, 'photo');

    expect(await files.listFileNames('photos')).toEqual(['rash.jpg']);
  });

  it('escapes every character of a name that is illegal in a URI', () => {
    expect(new File(files.getFileUri('exports', 'Zoë [1] 5%|#?.pdf')).uri).toMatch(
      /\/exports\/Zo%C3%AB%20%5B1%5D%205%25%7C%23%3F\.pdf$/,
    );
  });

  it.each(['../SQLite/journal.db', '..', ''])('rejects the file name "%s"', (fileName) => {
    expect(() => files.getFileUri('photos', fileName)).toThrow('not a single path segment');
  });

  it('deletes exports and backups as temporary files, and keeps photos', async () => {
    const uris = [exportUri, files.getFileUri('backups', 'backup.zip'), photoUri];
    for (const uri of uris) await files.writeFile(uri, 'x');

    await files.deleteTemporaryFiles();

    expect(await Promise.all(uris.map(files.getFileSize))).toEqual([null, null, 1]);
  });
});

describe('fileStoreAdapter', () => {
  function createCacheFile(directoryName: string) {
    const file = new File(Paths.cache, directoryName, 'file');
    file.create({ intermediates: true });
    return file;
  }

  function throwIoError(): never {
    throw new Error('I/O error');
  }

  it('stores photos outside the cache, which the system can purge', () => {
    expect(fileStoreAdapter.getFileUri('photos', 'rash.jpg')).toBe(
      new File(Paths.document, 'photos', 'rash.jpg').uri,
    );
  });

  it.each(['Print', 'ImagePicker', 'ImageManipulator', 'DocumentPicker'])(
    'deletes the %s cache directory',
    async (directoryName) => {
      const file = createCacheFile(directoryName);

      await fileStoreAdapter.deleteTemporaryFiles();

      expect(file.exists).toBe(false);
    },
  );

  it('deletes the other cache directories when one deletion fails', async () => {
    createCacheFile('exports');
    const pickedFile = createCacheFile('ImagePicker');
    jest.spyOn(Directory.prototype, 'delete').mockImplementationOnce(throwIoError);

    await expect(fileStoreAdapter.deleteTemporaryFiles()).rejects.toThrow('I/O error');

    expect(pickedFile.exists).toBe(false);
  });

  it('rejects and closes the handle when a write fails', async () => {
    const handle = { writeBytes: throwIoError, close: jest.fn() };
    jest.spyOn(File.prototype, 'open').mockReturnValue(handle as unknown as FileHandle);
    const uri = fileStoreAdapter.getFileUri('backups', 'backup.zip');

    await expect(fileStoreAdapter.writeFile(uri, 'content')).rejects.toThrow('I/O error');

    expect(handle.close).toHaveBeenCalledTimes(1);
  });
});
