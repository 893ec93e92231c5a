import { writeSettings } from '@/db/repositories/settings-repository';
import { createSuccess, type Success } from '@dockleaf/core/result';
import type { Settings } from '@dockleaf/core/settings/settings';
import type { ServiceContext } from './app-services';

export async function updateSettings(
  { database, stores }: ServiceContext,
  changes: Partial<Settings>,
): Promise<Success<void>> {
  const settings = await database.runTransaction((connection) =>
    writeSettings(connection, changes),
  );
  stores.settings.setState(settings);
  return createSuccess();
}

export function acceptDisclaimer(context: ServiceContext): Promise<Success<void>> {
  return updateSettings(context, { disclaimerAcceptedAt: context.clock.getCurrentTime() });
}
