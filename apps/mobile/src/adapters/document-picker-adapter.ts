import type { DocumentPicker } from '@dockleaf/core/platform/document-picker';

export const documentPickerAdapter: DocumentPicker = {};
