import type { FileStore } from '@dockleaf/core/platform/file-store';
import type { PhotoPicker } from '@dockleaf/core/platform/photo-picker';

export function createBrowserPhotoPicker(files: FileStore): PhotoPicker {
  return {};
}
