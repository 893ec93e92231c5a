import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';
import type { HapticFeedback } from '@dockleaf/core/platform/haptic-feedback';
import { logError } from './log-adapter';

const iosHaptics: HapticFeedback = {
  signalSelection() {
    selectionAsync().catch(logError);
  },
  signalSuccess() {
    notificationAsync(NotificationFeedbackType.Success).catch(logError);
  },
};

// On Android the calls above drive the vibrator directly. These two effects are the system's own
// touch feedback, which the user can turn off, and they exist at every API level.
const androidHaptics: HapticFeedback = {
  signalSelection() {
    performAndroidHapticsAsync(AndroidHaptics.Context_Click).catch(logError);
  },
  signalSuccess() {
    performAndroidHapticsAsync(AndroidHaptics.Virtual_Key).catch(logError);
  },
};

export const hapticsAdapter = Platform.OS === 'android' ? androidHaptics : iosHaptics;
