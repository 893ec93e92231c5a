import type { Authenticator } from '@dockleaf/core/platform/authenticator';

export function createBrowserAuthenticator(): Authenticator {
  return {};
}
