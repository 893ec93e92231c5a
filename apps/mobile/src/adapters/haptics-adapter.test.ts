import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { notificationAsync, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { hapticsAdapter } from './haptics-adapter';
import { logError } from './log-adapter';

jest.mock('expo-haptics');
jest.mock('./log-adapter');

const IOS_CALLS = {
  signalSelection: { nativeFunction: selectionAsync, expectedArguments: [] },
  signalSuccess: { nativeFunction: notificationAsync, expectedArguments: ['success'] },
};
const ANDROID_CALLS = {
  signalSelection: {
    nativeFunction: performAndroidHapticsAsync,
    expectedArguments: ['context-click'],
  },
  signalSuccess: { nativeFunction: performAndroidHapticsAsync, expectedArguments: ['virtual-key'] },
};
const nativeCalls = Platform.OS === 'android' ? ANDROID_CALLS : IOS_CALLS;

beforeEach(() => void jest.clearAllMocks());

describe.each(['signalSelection', 'signalSuccess'] as const)('%s', (methodName) => {
  const { nativeFunction, expectedArguments } = nativeCalls[methodName];

  it("plays the platform's effect", () => {
    jest.mocked(nativeFunction).mockResolvedValue();

    hapticsAdapter[methodName]();

    expect(jest.mocked(nativeFunction).mock.calls).toEqual([expectedArguments]);
  });

  it('logs a native failure', async () => {
    const error = new Error('HapticsNotSupportedException');
    jest.mocked(nativeFunction).mockRejectedValue(error);

    hapticsAdapter[methodName]();
    await new Promise((resolve) => setTimeout(resolve));

    expect(logError).toHaveBeenCalledWith(error);
  });
});
