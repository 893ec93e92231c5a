import type { Authenticator } from '@dockleaf/core/platform/authenticator';

export function createFakeAuthenticator(): Authenticator {
  return {};
}
