import type { PhotoPicker } from '@dockleaf/core/platform/photo-picker';

export const photoPickerAdapter: PhotoPicker = {};
