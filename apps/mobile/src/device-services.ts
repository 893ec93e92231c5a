import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { authenticatorAdapter } from '@/adapters/authenticator-adapter';
import { billingAdapter } from '@/adapters/billing-adapter';
import { clockAdapter } from '@/adapters/clock-adapter';
import { deviceInfoAdapter } from '@/adapters/device-info-adapter';
import { documentPickerAdapter } from '@/adapters/document-picker-adapter';
import { fileStoreAdapter } from '@/adapters/file-store-adapter';
import { hapticsAdapter } from '@/adapters/haptics-adapter';
import { lifecycleAdapter } from '@/adapters/lifecycle-adapter';
import { logError } from '@/adapters/log-adapter';
import { notificationSchedulerAdapter } from '@/adapters/notification-scheduler-adapter';
import { photoPickerAdapter } from '@/adapters/photo-picker-adapter';
import { printerAdapter } from '@/adapters/printer-adapter';
import { screenPrivacyAdapter } from '@/adapters/screen-privacy-adapter';
import { shareSheetAdapter } from '@/adapters/share-sheet-adapter';
import { openSqliteConnection } from '@/adapters/sqlite-adapter';
import { urlOpenerAdapter } from '@/adapters/url-opener-adapter';
import { createDatabase } from '@/db/database';
import type { AppServices } from '@/services/app-services';

export function createDeviceServices(): AppServices {
  return {
    authenticator: authenticatorAdapter,
    billing: billingAdapter,
    clock: clockAdapter,
    database: createDatabase(openSqliteConnection),
    deviceInfo: deviceInfoAdapter,
    documentPicker: documentPickerAdapter,
    files: fileStoreAdapter,
    haptics: hapticsAdapter,
    lifecycle: lifecycleAdapter,
    notifications: notificationSchedulerAdapter,
    photoPicker: photoPickerAdapter,
    printer: printerAdapter,
    screenPrivacy: screenPrivacyAdapter,
    shareSheet: shareSheetAdapter,
    urlOpener: urlOpenerAdapter,
    supportAddress: Constants.expoConfig?.extra?.supportAddress ?? null,
    generateId: randomUUID,
    logError,
  };
}
