import type { AuthenticationOutcome } from '@dockleaf/core/platform/authenticator';
import type { FakeServices } from '@dockleaf/dev/fakeServices';
import { renderApp } from './render-app';
import { runExternalEvent } from './user-actions';

type RenderOptions = Parameters<typeof renderApp>[0];

export function answerPrompt(
  { authenticator }: FakeServices,
  answer: AuthenticationOutcome | Error,
) {
  return runExternalEvent(() => authenticator.answerPrompt(answer));
}

/** A cold start with the lock on. The system prompt is pending. */
export function renderLockedApp(options: RenderOptions = {}) {
  return renderApp({ ...options, settings: { appLockEnabled: true } });
}

export async function renderUnlockedApp(options: RenderOptions = {}) {
  const services = await renderLockedApp(options);
  await answerPrompt(services, 'success');
  return services;
}
