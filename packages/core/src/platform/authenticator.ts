/** `no_passcode` means that the device has no screen lock, so it cannot verify anyone. */
export type AuthenticationOutcome =
  'success' | 'cancelled' | 'no_passcode' | 'too_many_attempts' | 'failed';

export interface Authenticator {
  /**
   * Shows the system prompt for biometrics or the device passcode, in place of any pending one.
   * The prompt makes the app `inactive` on iOS, and can move it to the `background` on Android.
   */
  authenticateOwner(promptMessage: string): Promise<AuthenticationOutcome>;
}
