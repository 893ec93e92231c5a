import { nativeApplicationVersion } from 'expo-application';
import Constants from 'expo-constants';
import { osName, osVersion } from 'expo-device';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import type { DeviceInfo } from '@dockleaf/core/platform/device-info';

export const deviceInfoAdapter: DeviceInfo = {
  getRegionalSettings() {
    const [calendar] = getCalendars();
    const [locale] = getLocales();
    return {
      uses24HourClock: calendar.uses24hourClock ?? false,
      firstWeekday: calendar.firstWeekday ?? 1,
      decimalSeparator: locale.decimalSeparator === ',' ? ',' : '.',
      regionCode: locale.regionCode,
    };
  },
  getVersionInfo() {
    // On some Android devices `osName` is a build fingerprint, which identifies the model.
    const systemName = Platform.OS === 'android' ? 'Android' : osName;
    return {
      appVersion: nativeApplicationVersion ?? Constants.expoConfig?.version ?? '',
      osVersion: [systemName, osVersion].filter(Boolean).join(' '),
    };
  },
};
