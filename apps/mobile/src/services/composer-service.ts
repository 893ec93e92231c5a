import { applyTimeout } from '@dockleaf/core/timeout';
import type { ServiceContext } from './app-services';

export const COMPOSER_TIMEOUT_MS = 10_000;

/** Rejects when no app opens the `mailto:` or `sms:` URL in time. */
export function openComposer({ urlOpener }: ServiceContext, url: string): Promise<void> {
  return applyTimeout(urlOpener.openUrl(url), COMPOSER_TIMEOUT_MS);
}
