import { Platform } from 'react-native';
import { createDeviceServices } from '@/device-services';
import type { AppServices } from '@/services/app-services';
import { createBrowserAuthenticator } from './browserAuthenticator';
import { createBrowserDocumentPicker } from './browserDocumentPicker';
import { createBrowserFileStore } from './browserFileStore';
import { createBrowserNotificationScheduler } from './browserNotificationScheduler';
import { createBrowserPhotoPicker } from './browserPhotoPicker';
import { createBrowserPrinter } from './browserPrinter';
import { createBrowserShareSheet } from './browserShareSheet';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { createFakeLifecycle, type FakeLifecycle } from './fakeLifecycle';
import type { FakeNotificationScheduler } from './fakeNotificationScheduler';
import { createFakeScreenPrivacy } from './fakeScreenPrivacy';
import type { LaunchParameters } from './launchParameters';
import { persistStore } from './persistStore';

export interface DevServices extends AppServices {
  billing: FakeBilling;
  /** Relays the real lifecycle. The dev menu also emits `active`, which makes the app refresh. */
  lifecycle: FakeLifecycle;
  /** The same object as `notifications`. Absent on a phone, which has the real adapter. */
  browserNotifications?: FakeNotificationScheduler;
}

export function createDevServices(parameters: LaunchParameters): DevServices {
  const deviceServices = createDeviceServices();

  const billing = createFakeBilling(deviceServices.clock);
  persistStore(billing.account, 'fakeBillingAccount');
  if (parameters.billingState) billing.setState(parameters.billingState);

  const lifecycle = createFakeLifecycle();
  deviceServices.lifecycle.addStateListener(lifecycle.emitState);

  const services = { ...deviceServices, billing, lifecycle, supportAddress: 'support@example.com' };
  return Platform.OS === 'web' ? addBrowserStandIns(services, parameters) : services;
}

function addBrowserStandIns(services: DevServices, parameters: LaunchParameters): DevServices {
  const files = createBrowserFileStore();
  const notifications = createBrowserNotificationScheduler(
    services.clock,
    parameters.notificationPermission,
  );
  return {
    ...services,
    files,
    notifications,
    browserNotifications: notifications,
    authenticator: createBrowserAuthenticator(),
    documentPicker: createBrowserDocumentPicker(files),
    photoPicker: createBrowserPhotoPicker(files),
    printer: createBrowserPrinter(files),
    screenPrivacy: createFakeScreenPrivacy(),
    shareSheet: createBrowserShareSheet(files),
  };
}
