import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { HapticFeedback } from '@dockleaf/core/platform/haptic-feedback';
import { logError } from './log-adapter';

export const hapticsAdapter: HapticFeedback = {
  signalSelection() {
    selectionAsync().catch(logError);
  },
  signalSuccess() {
    notificationAsync(NotificationFeedbackType.Success).catch(logError);
  },
};
