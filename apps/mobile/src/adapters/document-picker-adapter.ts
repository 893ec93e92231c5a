import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import type { DocumentPicker } from '@dockleaf/core/platform/document-picker';
import { fileStoreAdapter } from './file-store-adapter';

export const documentPickerAdapter: DocumentPicker = {
  async pickDocument(mimeTypes) {
    // The iOS picker itself copies the file into the app's tmp directory. `copyToCacheDirectory`
    // would make a second copy, and leave the first where `deleteTemporaryFiles` does not reach.
    const copyToCacheDirectory = Platform.OS !== 'ios';
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory });
    const uri = assets?.[0]?.uri;
    if (uri === undefined) return null;
    return copyToCacheDirectory ? uri : moveToCache(uri);
  },
};

async function moveToCache(uri: string): Promise<string> {
  const cacheUri = fileStoreAdapter.getFileUri('backups', randomUUID());
  try {
    await fileStoreAdapter.moveFile(uri, cacheUri);
    return cacheUri;
  } catch (error) {
    await fileStoreAdapter.deleteFile(uri);
    throw error;
  }
}
