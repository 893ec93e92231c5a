import type { DeviceInfo, RegionalSettings } from '@dockleaf/core/platform/device-info';

export const US_REGIONAL_SETTINGS: RegionalSettings = {
  uses24HourClock: false,
  firstWeekday: 1,
  decimalSeparator: '.',
  regionCode: 'US',
};

export const GERMAN_REGIONAL_SETTINGS: RegionalSettings = {
  uses24HourClock: true,
  firstWeekday: 2,
  decimalSeparator: ',',
  regionCode: 'DE',
};

export function createFakeDeviceInfo(regionalSettings: RegionalSettings): DeviceInfo {
  return {
    getRegionalSettings: () => regionalSettings,
    getVersionInfo: () => ({ appVersion: '1.0.0', osVersion: 'iOS 18.2' }),
  };
}
