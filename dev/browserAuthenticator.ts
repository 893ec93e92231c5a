import type { Authenticator } from '@dockleaf/core/platform/authenticator';

/** `window.confirm` blocks rendering, so the lock screen needs time to paint first. */
const PAINT_DELAY_MS = 200;

/** A confirmation dialog stands in for the biometric prompt. */
export function createBrowserAuthenticator(): Authenticator {
  return {
    async authenticateOwner(promptMessage) {
      await new Promise((resolve) => setTimeout(resolve, PAINT_DELAY_MS));
      const isConfirmed = window.confirm(
        `${promptMessage}\n\nIn the preview, OK stands in for a face, fingerprint or passcode.`,
      );
      return isConfirmed ? 'success' : 'cancelled';
    },
  };
}
