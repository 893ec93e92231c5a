import {
  authenticateAsync,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import { Platform } from 'react-native';
import type { AuthenticationOutcome, Authenticator } from '@dockleaf/core/platform/authenticator';

export const authenticatorAdapter: Authenticator = {
  async authenticateOwner(promptMessage) {
    // Android refuses a prompt while an earlier one is pending. iOS has no `cancelAuthenticate`.
    if (Platform.OS === 'android') await cancelAuthenticate();
    const result = await authenticateAsync({ promptMessage, requireConfirmation: false });
    return result.success ? 'success' : classifyError(result.error);
  },
};

async function classifyError(error: LocalAuthenticationError): Promise<AuthenticationOutcome> {
  switch (error) {
    case 'user_cancel':
    case 'system_cancel':
    case 'app_cancel':
      return 'cancelled';
    case 'lockout':
      return 'too_many_attempts';
    case 'passcode_not_set':
    case 'not_enrolled':
      // `no_passcode` unlocks the app, and on iOS `not_enrolled` refers to biometrics only.
      return (await getEnrolledLevelAsync()) === SecurityLevel.NONE ? 'no_passcode' : 'failed';
    default:
      return 'failed';
  }
}
