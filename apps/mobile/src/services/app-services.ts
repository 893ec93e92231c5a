import type { Database } from '@/db/database';
import { createAppStores, type AppStores } from '@/store/app-stores';
import type { AppLifecycle } from '@dockleaf/core/platform/app-lifecycle';
import type { Authenticator } from '@dockleaf/core/platform/authenticator';
import type { BillingService } from '@dockleaf/core/platform/billing-service';
import type { Clock } from '@dockleaf/core/platform/clock';
import type { DeviceInfo } from '@dockleaf/core/platform/device-info';
import type { DocumentPicker } from '@dockleaf/core/platform/document-picker';
import type { FileStore } from '@dockleaf/core/platform/file-store';
import type { HapticFeedback } from '@dockleaf/core/platform/haptic-feedback';
import type { NotificationScheduler } from '@dockleaf/core/platform/notification-scheduler';
import type { PhotoPicker } from '@dockleaf/core/platform/photo-picker';
import type { Printer } from '@dockleaf/core/platform/printer';
import type { ScreenPrivacy } from '@dockleaf/core/platform/screen-privacy';
import type { ShareSheet } from '@dockleaf/core/platform/share-sheet';
import type { UrlOpener } from '@dockleaf/core/platform/url-opener';

/** Everything that the app needs from its platform. An entry point or a test builds it. */
export interface AppServices {
  authenticator: Authenticator;
  billing: BillingService;
  clock: Clock;
  database: Database;
  deviceInfo: DeviceInfo;
  documentPicker: DocumentPicker;
  files: FileStore;
  haptics: HapticFeedback;
  lifecycle: AppLifecycle;
  notifications: NotificationScheduler;
  photoPicker: PhotoPicker;
  printer: Printer;
  screenPrivacy: ScreenPrivacy;
  shareSheet: ShareSheet;
  urlOpener: UrlOpener;
  /** Null in a build that was made without a support address. */
  supportAddress: string | null;
  /** Returns a lowercase UUID. */
  generateId: () => string;
  /** Writes a handled error to the device log. Nothing leaves the device. */
  logError: (error: unknown) => void;
}

/** The first parameter of every service function. */
export interface ServiceContext extends AppServices {
  stores: AppStores;
}

export function createServiceContext(services: AppServices): ServiceContext {
  return { ...services, stores: createAppStores(services.clock, services.deviceInfo) };
}
