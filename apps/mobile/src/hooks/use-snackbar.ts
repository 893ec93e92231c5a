import { useCallback } from 'react';
import { useServices } from './use-services';

/** Returns a function that shows `message` in the app's snackbar. */
export function useSnackbar(): (message: string) => void {
  const { stores } = useServices();
  return useCallback((message) => stores.snackbar.setState({ message }), [stores]);
}
