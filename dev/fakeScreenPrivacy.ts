import type { ScreenPrivacy } from '@dockleaf/core/platform/screen-privacy';

export function createFakeScreenPrivacy(): ScreenPrivacy {
  return {};
}
