import type { Authenticator } from '@dockleaf/core/platform/authenticator';

export const authenticatorAdapter: Authenticator = {};
