import { describe, expect, it, jest } from '@jest/globals';
import { getCalendars, getLocales, type Calendar, type Locale } from 'expo-localization';
import { Platform } from 'react-native';
import { deviceInfoAdapter } from './device-info-adapter';

jest.mock('expo-application', () => ({ nativeApplicationVersion: '1.2.3' }));
jest.mock('expo-device', () => ({ osName: 'NativeOsName', osVersion: '17.1' }));
jest.mock('expo-localization');

function setLocalization(calendar: Partial<Calendar>, locale: Partial<Locale>) {
  jest.mocked(getCalendars).mockReturnValue([calendar as Calendar]);
  jest.mocked(getLocales).mockReturnValue([locale as Locale]);
}

describe('getRegionalSettings', () => {
  it("returns the device's settings", () => {
    setLocalization(
      { uses24hourClock: true, firstWeekday: 2 },
      { decimalSeparator: ',', regionCode: 'DE' },
    );

    expect(deviceInfoAdapter.getRegionalSettings()).toEqual({
      uses24HourClock: true,
      firstWeekday: 2,
      decimalSeparator: ',',
      regionCode: 'DE',
    });
  });

  it('uses defaults for null values', () => {
    setLocalization(
      { uses24hourClock: null, firstWeekday: null },
      { decimalSeparator: null, regionCode: null },
    );

    expect(deviceInfoAdapter.getRegionalSettings()).toEqual({
      uses24HourClock: false,
      firstWeekday: 1,
      decimalSeparator: '.',
      regionCode: null,
    });
  });

  it('replaces the Arabic decimal separator with a period', () => {
    setLocalization({}, { decimalSeparator: '\u066B' });

    expect(deviceInfoAdapter.getRegionalSettings().decimalSeparator).toBe('.');
  });
});

describe('getVersionInfo', () => {
  it('returns the version of the installed binary', () => {
    expect(deviceInfoAdapter.getVersionInfo().appVersion).toBe('1.2.3');
  });

  it('omits osName on Android only, where it can be a build fingerprint', () => {
    const expected = Platform.OS === 'android' ? 'Android 17.1' : 'NativeOsName 17.1';

    expect(deviceInfoAdapter.getVersionInfo().osVersion).toBe(expected);
  });
});
