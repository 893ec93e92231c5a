import { randomUUID } from 'node:crypto';
import { createDatabase } from '@/db/database';
import type { AppServices } from '@/services/app-services';
import type { RegionalSettings } from '@dockleaf/core/platform/device-info';
import type { SqlConnection } from '@dockleaf/core/platform/sql-connection';
import { createFakeAuthenticator } from './fakeAuthenticator';
import { createFakeBilling } from './fakeBilling';
import type { FakeClock } from './fakeClock';
import { createFakeDeviceInfo, US_REGIONAL_SETTINGS } from './fakeDeviceInfo';
import { createFakeDocumentPicker } from './fakeDocumentPicker';
import { createFakeFileStore } from './fakeFileStore';
import { createFakeLifecycle } from './fakeLifecycle';
import { createFakeNotificationScheduler } from './fakeNotificationScheduler';
import { createFakePhotoPicker } from './fakePhotoPicker';
import { createFakePrinter } from './fakePrinter';
import { createFakeScreenPrivacy } from './fakeScreenPrivacy';
import { createFakeShareSheet } from './fakeShareSheet';
import { createFakeUrlOpener } from './fakeUrlOpener';

export interface FakeServices extends AppServices {
  authenticator: ReturnType<typeof createFakeAuthenticator>;
  billing: ReturnType<typeof createFakeBilling>;
  clock: FakeClock;
  documentPicker: ReturnType<typeof createFakeDocumentPicker>;
  files: ReturnType<typeof createFakeFileStore>;
  lifecycle: ReturnType<typeof createFakeLifecycle>;
  notifications: ReturnType<typeof createFakeNotificationScheduler>;
  photoPicker: ReturnType<typeof createFakePhotoPicker>;
  printer: ReturnType<typeof createFakePrinter>;
  screenPrivacy: ReturnType<typeof createFakeScreenPrivacy>;
  shareSheet: ReturnType<typeof createFakeShareSheet>;
  urlOpener: ReturnType<typeof createFakeUrlOpener>;
  /** The connection behind `database`. */
  connection: SqlConnection;
  loggedErrors: unknown[];
}

/** Builds the services of tests and benchmarks: a real database, and a fake for each adapter. */
export function createFakeServices(
  connection: SqlConnection,
  clock: FakeClock,
  regionalSettings: RegionalSettings = US_REGIONAL_SETTINGS,
): FakeServices {
  const files = createFakeFileStore();
  const loggedErrors: unknown[] = [];
  return {
    authenticator: createFakeAuthenticator(),
    billing: createFakeBilling(clock),
    clock,
    connection,
    database: createDatabase(async () => connection),
    deviceInfo: createFakeDeviceInfo(regionalSettings),
    documentPicker: createFakeDocumentPicker(files),
    files,
    haptics: { signalSelection() {}, signalSuccess() {} },
    lifecycle: createFakeLifecycle(),
    notifications: createFakeNotificationScheduler(clock),
    photoPicker: createFakePhotoPicker(files),
    printer: createFakePrinter(files),
    screenPrivacy: createFakeScreenPrivacy(),
    shareSheet: createFakeShareSheet(),
    urlOpener: createFakeUrlOpener(),
    supportAddress: 'support@example.com',
    generateId: () => randomUUID(),
    loggedErrors,
    logError(error) {
      loggedErrors.push(error);
    },
  };
}
