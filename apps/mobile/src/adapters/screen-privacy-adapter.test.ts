import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import { screenPrivacyAdapter } from './screen-privacy-adapter';

jest.mock('expo-screen-capture');

const isAndroid = Platform.OS === 'android';

beforeEach(() => void jest.clearAllMocks());

describe('enableProtection', () => {
  it('blurs the app switcher at full intensity on iOS only', async () => {
    await screenPrivacyAdapter.enableProtection();

    expect(jest.mocked(enableAppSwitcherProtectionAsync).mock.calls).toEqual(
      isAndroid ? [] : [[1]],
    );
  });

  it('prevents screen capture on Android only', async () => {
    await screenPrivacyAdapter.enableProtection();

    expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  });

  it('rejects when the native module rejects', async () => {
    const enableNativeProtection: () => Promise<void> = isAndroid
      ? preventScreenCaptureAsync
      : enableAppSwitcherProtectionAsync;
    jest.mocked(enableNativeProtection).mockRejectedValueOnce(new Error('MissingActivity'));

    await expect(screenPrivacyAdapter.enableProtection()).rejects.toThrow('MissingActivity');
  });
});

describe('disableProtection', () => {
  it("reverts the platform's protection", async () => {
    await screenPrivacyAdapter.disableProtection();

    expect(
      isAndroid ? allowScreenCaptureAsync : disableAppSwitcherProtectionAsync,
    ).toHaveBeenCalledWith();
  });
});
