import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';
import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { documentPickerAdapter } from './document-picker-adapter';
import { fileStoreAdapter } from './file-store-adapter';

jest.mock('expo-document-picker');

const PICKED_URI = 'file:///picked/backup.zip';
const CACHE_URI = 'file:///cache/backups/copy';
const MIME_TYPES = ['application/zip'];

beforeEach(() => {
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: PICKED_URI, name: 'backup.zip', lastModified: 0 }],
  });
  jest.spyOn(fileStoreAdapter, 'getFileUri').mockReturnValue(CACHE_URI);
  jest.spyOn(fileStoreAdapter, 'moveFile').mockResolvedValue();
  jest.spyOn(fileStoreAdapter, 'deleteFile').mockResolvedValue();
});

afterEach(() => void jest.restoreAllMocks());

it('resolves to null when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPickerAdapter.pickDocument(MIME_TYPES)).toBeNull();
});

it('rejects when the module rejects', async () => {
  jest.mocked(getDocumentAsync).mockRejectedValue(new Error('Picking in progress'));

  await expect(documentPickerAdapter.pickDocument(MIME_TYPES)).rejects.toThrow('in progress');
});

describe('on Android', () => {
  it('returns the copy that the module makes in the cache', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    expect(await documentPickerAdapter.pickDocument(MIME_TYPES)).toBe(PICKED_URI);
    expect(getDocumentAsync).toHaveBeenLastCalledWith({
      type: MIME_TYPES,
      copyToCacheDirectory: true,
    });
  });
});

describe('on iOS', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'ios'));

  it('asks the module for no second copy', async () => {
    await documentPickerAdapter.pickDocument(MIME_TYPES);

    expect(getDocumentAsync).toHaveBeenLastCalledWith({
      type: MIME_TYPES,
      copyToCacheDirectory: false,
    });
  });

  it('moves the copy of the system into the cache', async () => {
    expect(await documentPickerAdapter.pickDocument(MIME_TYPES)).toBe(CACHE_URI);
    expect(fileStoreAdapter.moveFile).toHaveBeenCalledWith(PICKED_URI, CACHE_URI);
  });

  it('deletes the copy of the system when it cannot be moved', async () => {
    jest.mocked(fileStoreAdapter.moveFile).mockRejectedValue(new Error('ENOSPC'));

    await expect(documentPickerAdapter.pickDocument(MIME_TYPES)).rejects.toThrow('ENOSPC');

    expect(fileStoreAdapter.deleteFile).toHaveBeenCalledWith(PICKED_URI);
  });
});
