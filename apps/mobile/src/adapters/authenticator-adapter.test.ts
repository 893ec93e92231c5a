import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import {
  authenticateAsync,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import { Platform } from 'react-native';
import { authenticatorAdapter } from './authenticator-adapter';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual<object>('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  cancelAuthenticate: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });
});

function authenticateWithError(error: LocalAuthenticationError, enrolledLevel: SecurityLevel) {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(enrolledLevel);
  return authenticatorAdapter.authenticateOwner('Unlock');
}

describe('authenticateOwner', () => {
  it('passes the message and leaves the passcode fallback on', async () => {
    await authenticatorAdapter.authenticateOwner('Unlock');

    expect(authenticateAsync).toHaveBeenCalledWith({
      promptMessage: 'Unlock',
      requireConfirmation: false,
    });
  });

  it('cancels a pending prompt on Android only', async () => {
    await authenticatorAdapter.authenticateOwner('Unlock');

    expect(cancelAuthenticate).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });

  it('reports a success', async () => {
    expect(await authenticatorAdapter.authenticateOwner('Unlock')).toBe('success');
  });

  it.each<[LocalAuthenticationError, string]>([
    ['user_cancel', 'cancelled'],
    ['system_cancel', 'cancelled'],
    ['app_cancel', 'cancelled'],
    ['lockout', 'too_many_attempts'],
    ['authentication_failed', 'failed'],
    ['not_available', 'failed'],
    ['not_enrolled', 'failed'],
  ])('maps %s to %s on a device with a passcode', async (error, expected) => {
    expect(await authenticateWithError(error, SecurityLevel.SECRET)).toBe(expected);
  });

  it.each<[LocalAuthenticationError, string]>([
    ['passcode_not_set', 'no_passcode'],
    ['not_enrolled', 'no_passcode'],
    ['unknown', 'failed'],
  ])('maps %s to %s when the enrolled level is NONE', async (error, expected) => {
    expect(await authenticateWithError(error, SecurityLevel.NONE)).toBe(expected);
  });

  it('rejects when the native module rejects', async () => {
    jest.mocked(authenticateAsync).mockRejectedValue(new Error('MissingActivity'));

    await expect(authenticatorAdapter.authenticateOwner('Unlock')).rejects.toThrow(
      'MissingActivity',
    );
  });
});
