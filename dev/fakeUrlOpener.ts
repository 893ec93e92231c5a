import type { UrlOpener } from '@dockleaf/core/platform/url-opener';

export const APP_SETTINGS_URL = 'app-settings:';

export interface FakeUrlOpener extends UrlOpener {
  openedUrls: string[];
}

export function createFakeUrlOpener(): FakeUrlOpener {
  const openedUrls: string[] = [];
  return {
    openedUrls,
    async openUrl(url) {
      openedUrls.push(url);
    },
    async openAppSettings() {
      openedUrls.push(APP_SETTINGS_URL);
    },
  };
}
