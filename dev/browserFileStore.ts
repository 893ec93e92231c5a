import type { FileStore } from '@dockleaf/core/platform/file-store';
import { createFakeFileStore } from './fakeFileStore';

export function createBrowserFileStore(): FileStore {
  return createFakeFileStore();
}
