import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import {
  NOTIFICATION_PERMISSIONS,
  type NotificationPermission,
} from '@dockleaf/core/platform/notification-scheduler';
import { DevMenuOptions } from './DevMenuOptions';
import type { DevServices } from './devServices';
import type { FakeNotificationScheduler } from './fakeNotificationScheduler';

const TITLE = 'Notification permission';

interface NotificationPermissionOptionsProps {
  services: DevServices;
  onChange: () => void;
}

interface FakePermissionOptionsProps {
  scheduler: FakeNotificationScheduler;
  onChange: () => void;
}

/** On a phone the permission is the real one, which only the system settings can change. */
export function NotificationPermissionOptions({
  services,
  onChange,
}: NotificationPermissionOptionsProps): ReactNode {
  const { browserNotifications, urlOpener, logError } = services;
  if (browserNotifications) {
    return <FakePermissionOptions scheduler={browserNotifications} onChange={onChange} />;
  }
  return (
    <DevMenuOptions
      title={TITLE}
      options={['Open system settings']}
      onSelect={() => void urlOpener.openAppSettings().catch(logError)}
    />
  );
}

function FakePermissionOptions({ scheduler, onChange }: FakePermissionOptionsProps): ReactNode {
  const currentPermission = useStore(scheduler.store, (state) => state.permission);

  function setPermission(permission: NotificationPermission): void {
    scheduler.store.setState({ permission });
    onChange();
  }

  return (
    <DevMenuOptions
      title={TITLE}
      options={NOTIFICATION_PERMISSIONS}
      selectedOption={currentPermission}
      onSelect={setPermission}
    />
  );
}
