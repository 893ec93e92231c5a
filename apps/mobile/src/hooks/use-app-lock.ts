import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { messages } from '@/i18n/messages';
import { createAppLockController, type AppLockState } from '@/services/app-lock-controller';
import { useServices } from './use-services';
import { useSnackbar } from './use-snackbar';

interface AppLock extends AppLockState {
  requestUnlock: () => void;
}

/** Each mount is a cold start, so only `AppLockBoundary` calls it. */
export function useAppLock(): AppLock {
  const context = useServices();
  const showSnackbar = useSnackbar();
  const [controller] = useState(() =>
    createAppLockController(context, {
      promptMessage: messages.appLock.prompts.unlock,
      onPasscodeMissing: () => showSnackbar(messages.appLock.passcodeMissing),
    }),
  );
  const state = useStore(controller.store);
  useEffect(() => controller.startMonitoring(), [controller]);
  return { ...state, requestUnlock: () => void controller.requestUnlock() };
}
