import type { ShareSheet } from '@dockleaf/core/platform/share-sheet';

export interface FakeShareSheet extends ShareSheet {
  sharedFiles: { uri: string; mimeType: string }[];
}

export function createFakeShareSheet(): FakeShareSheet {
  const sharedFiles: FakeShareSheet['sharedFiles'] = [];
  return {
    sharedFiles,
    async shareFile(uri, mimeType) {
      sharedFiles.push({ uri, mimeType });
    },
  };
}
