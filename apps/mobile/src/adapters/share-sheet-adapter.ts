import { shareAsync } from 'expo-sharing';
import type { ShareSheet } from '@dockleaf/core/platform/share-sheet';

export const shareSheetAdapter: ShareSheet = {
  // Android selects the target apps by `mimeType`, and iOS by the file extension.
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
