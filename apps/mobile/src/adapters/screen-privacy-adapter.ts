import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { ScreenPrivacy } from '@dockleaf/core/platform/screen-privacy';

const MAX_BLUR_INTENSITY = 1;

const iosScreenPrivacy: ScreenPrivacy = {
  enableProtection: () => enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
  disableProtection: () => disableAppSwitcherProtectionAsync(),
};

const androidScreenPrivacy: ScreenPrivacy = {
  enableProtection: () => preventScreenCaptureAsync(),
  disableProtection: () => allowScreenCaptureAsync(),
};

export const screenPrivacyAdapter =
  Platform.OS === 'android' ? androidScreenPrivacy : iosScreenPrivacy;
