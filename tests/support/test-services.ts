import { writeCustomFields } from '@/db/repositories/custom-field-repository';
import { selectReactions } from '@/db/repositories/reaction-read-repository';
import { writeReactions } from '@/db/repositories/reaction-write-repository';
import { writeReminders } from '@/db/repositories/reminder-repository';
import { writeSettings } from '@/db/repositories/settings-repository';
import { createServiceContext, type AppServices } from '@/services/app-services';
import { refreshEntitlement } from '@/services/entitlement-service';
import { loadStoredState } from '@/services/startup-service';
import type { CustomField } from '@dockleaf/core/custom-field/custom-field';
import type { RegionalSettings } from '@dockleaf/core/platform/device-info';
import type { Reaction } from '@dockleaf/core/reaction/reaction';
import type { Reminder } from '@dockleaf/core/reminder/reminder';
import type { Result } from '@dockleaf/core/result';
import type { Settings } from '@dockleaf/core/settings/settings';
import type { BillingState } from '@dockleaf/dev/fakeBilling';
import { createFakeClock } from '@dockleaf/dev/fakeClock';
import { createFakeServices } from '@dockleaf/dev/fakeServices';
import { TEST_TIME, TEST_TIME_ZONE } from './fixtures';
import { openTestConnection } from './test-connection';

export interface TestOptions {
  billingState?: BillingState;
  currentTime?: number;
  timeZone?: string;
  regionalSettings?: RegionalSettings;
  reactions?: Reaction[];
  customFields?: CustomField[];
  reminders?: Reminder[];
  settings?: Partial<Settings>;
  /** The database is in memory unless this is set. */
  databasePath?: string;
}

export type TestContext = Awaited<ReturnType<typeof createTestContext>>;

/**
 * Returns a started service context on real SQLite. By default the user is a subscriber who has
 * accepted the disclaimer, and the clock is fixed at `TEST_TIME`.
 */
export async function createTestContext(options: TestOptions = {}) {
  const { billingState = 'active', currentTime = TEST_TIME, timeZone = TEST_TIME_ZONE } = options;
  const services = createFakeServices(
    openTestConnection(options.databasePath),
    createFakeClock(currentTime, timeZone),
    options.regionalSettings,
  );
  services.billing.setState(billingState);
  await services.database.runTransaction(async (connection) => {
    await writeSettings(connection, { disclaimerAcceptedAt: currentTime, ...options.settings });
    await writeCustomFields(connection, options.customFields ?? []);
    await writeReactions(connection, options.reactions ?? []);
    await writeReminders(connection, options.reminders ?? []);
  });

  const context = { ...services, stores: createServiceContext(services).stores };
  await loadStoredState(context);
  await refreshEntitlement(context);
  return context;
}

/** Returns every stored reaction, newest first. */
export function readReactions({ database }: AppServices) {
  return database.runExclusive((connection) => selectReactions(connection, {}));
}

export function getSuccessValue<Value>(result: Result<Value, string>) {
  if (!result.ok) throw new Error(`Expected a success, received ${JSON.stringify(result)}`);
  return result.value;
}
