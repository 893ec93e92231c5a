import { openSettings, openURL } from 'expo-linking';
import type { UrlOpener } from '@dockleaf/core/platform/url-opener';

export const urlOpenerAdapter: UrlOpener = {
  // `canOpenURL` is not called, because it fails for a scheme that the app does not declare.
  async openUrl(url) {
    await openURL(url);
  },
  openAppSettings: () => openSettings(),
};
