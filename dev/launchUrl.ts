import { getLinkingURL } from 'expo-linking';
import { Platform } from 'react-native';

/**
 * Returns the launch URL. In the browser, also removes the parameters that set state from the
 * address, so that a reload does not undo a purchase or a change in the dev menu.
 */
export function consumeLaunchUrl(): string | null {
  if (Platform.OS !== 'web') return getLinkingURL();

  const launchUrl = window.location.href;
  const reloadUrl = new URL(launchUrl);
  reloadUrl.searchParams.delete('billingState');
  reloadUrl.searchParams.delete('notificationPermission');
  reloadUrl.searchParams.delete('reactionCount');
  window.history.replaceState(null, '', reloadUrl);
  return launchUrl;
}
