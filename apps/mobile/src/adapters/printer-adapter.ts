import type { Printer } from '@dockleaf/core/platform/printer';

export const printerAdapter: Printer = {};
