import { router, useNavigationContainerRef } from 'expo-router';
import { usePreventRemoveContext } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from './use-services';

const EDITOR_ROUTE_NAMES = ['reaction/new', 'reaction/[id]/edit'];

/** Opens the Editor when a notification is tapped: above the Journal, or above an unsaved form. */
export function useNotificationNavigation(): void {
  const { notifications, stores } = useServices();
  const navigationContainer = useNavigationContainerRef();
  const { preventedRoutes } = usePreventRemoveContext();

  const handleTap = useEffectEvent(() => {
    if (stores.settings.getState().disclaimerAcceptedAt === null) return;
    // expo-router nests the app's root stack in a route of its own.
    const stackRoutes = navigationContainer.getRootState().routes[0]?.state?.routes ?? [];
    if (stackRoutes.some(({ name }) => EDITOR_ROUTE_NAMES.includes(name))) return;

    const hasUnsavedForm = Object.values(preventedRoutes).some((route) => route.preventRemove);
    if (hasUnsavedForm) {
      openEditor();
    } else if (stackRoutes.length > 1) {
      // The Journal must gain focus first, which discards an action that awaited the Paywall.
      const removeListener = navigationContainer.addListener('state', () => {
        removeListener();
        openEditor();
      });
      router.dismissTo('/');
    } else {
      router.navigate('/');
      openEditor();
    }
  });

  useEffect(() => notifications.addTapListener(() => handleTap()), [notifications]);
}

function openEditor(): void {
  router.navigate('/reaction/new');
}
