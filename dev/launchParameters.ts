import { BILLING_STATES, type BillingState } from './fakeBilling';

const MAX_REACTION_COUNT = 100_000;
const NOTIFICATION_PERMISSIONS = ['granted', 'denied'] as const;

export interface LaunchParameters {
  billingState: BillingState | undefined;
  notificationPermission: (typeof NOTIFICATION_PERMISSIONS)[number] | undefined;
  isDevMenuHidden: boolean;
  reactionCount: number;
}

export function parseLaunchParameters(launchUrl: string | null): LaunchParameters {
  const query = launchUrl ? new URL(launchUrl).searchParams : new URLSearchParams();
  const reactionCount = Number(query.get('reactionCount'));
  if (!Number.isInteger(reactionCount) || reactionCount < 0 || reactionCount > MAX_REACTION_COUNT) {
    throw new Error(
      `reactionCount "${query.get('reactionCount')}" is not an integer from 0 to ${MAX_REACTION_COUNT}`,
    );
  }
  return {
    billingState: parseOption(query, 'billingState', BILLING_STATES),
    notificationPermission: parseOption(query, 'notificationPermission', NOTIFICATION_PERMISSIONS),
    isDevMenuHidden: parseOption(query, 'devMenu', ['hidden']) === 'hidden',
    reactionCount,
  };
}

function parseOption<Option extends string>(
  query: URLSearchParams,
  name: string,
  options: readonly Option[],
): Option | undefined {
  const value = query.get(name);
  if (value === null) return undefined;
  const option = options.find((candidate) => candidate === value.trim().toLowerCase());
  if (!option) throw new Error(`${name} "${value}" is not one of ${options.join(', ')}`);
  return option;
}
