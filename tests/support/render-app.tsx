import path from 'node:path';
import { cleanupAsync } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { ServicesProvider } from '@/components/shell/ServicesProvider';
import type { AppServices } from '@/services/app-services';
import type { FakeServices } from '@dockleaf/dev/fakeServices';
import { createTestContext, type TestOptions } from './test-services';
import { settleApp } from './user-actions';

export const ROUTE_DIRECTORY = path.join(__dirname, '../../apps/mobile/app');

/** Renders the real routes on real SQLite, and returns the fakes that the app received. */
export async function renderApp(
  options: TestOptions & { initialUrl?: string } = {},
): Promise<FakeServices> {
  const services = await createTestContext(options);
  await launchApp(services, options.initialUrl);
  return services;
}

/** A cold start: unmounts any running app, and keeps only what `services` has stored. */
export async function launchApp(services: AppServices, initialUrl = '/') {
  await cleanupAsync();
  renderRouter(ROUTE_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  await settleApp();
}
