import type { ScreenPrivacy } from '@dockleaf/core/platform/screen-privacy';

export interface FakeScreenPrivacy extends ScreenPrivacy {
  isProtectionEnabled(): boolean;
}

export function createFakeScreenPrivacy(): FakeScreenPrivacy {
  let isEnabled = false;
  return {
    isProtectionEnabled: () => isEnabled,
    async enableProtection() {
      isEnabled = true;
    },
    async disableProtection() {
      isEnabled = false;
    },
  };
}
