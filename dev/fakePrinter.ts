import type { FileStore } from '@dockleaf/core/platform/file-store';
import type { Printer } from '@dockleaf/core/platform/printer';

export function createFakePrinter(files: FileStore): Printer {
  return {};
}
