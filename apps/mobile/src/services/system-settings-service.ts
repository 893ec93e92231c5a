import { createSuccess, type Success } from '@dockleaf/core/result';
import { applyTimeout } from '@dockleaf/core/timeout';
import type { ServiceContext } from './app-services';

const OPEN_TIMEOUT_MS = 5_000;

export async function openPermissionSetting({ urlOpener }: ServiceContext): Promise<Success<void>> {
  await applyTimeout(urlOpener.openAppSettings(), OPEN_TIMEOUT_MS);
  return createSuccess();
}

export async function openExactAlarmSetting({
  notifications,
}: ServiceContext): Promise<Success<void>> {
  await applyTimeout(notifications.openExactAlarmSetting(), OPEN_TIMEOUT_MS);
  return createSuccess();
}
