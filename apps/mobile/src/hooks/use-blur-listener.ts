import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

/**
 * Calls `listener` when the calling screen loses focus. Dialogs, menus and pickers render above the
 * navigator, so they must close when a notification or a link opens another screen.
 */
export function useBlurListener(listener: () => void): void {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('blur', () => listener()), [navigation, listener]);
}
