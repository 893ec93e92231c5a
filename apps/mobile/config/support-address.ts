import { z } from 'zod';

/**
 * Returns undefined when the address is unset, except in a store build. The production profile in
 * eas.json sets DOCKLEAF_STORE_BUILD, so that `eas build` fails before it uploads the project.
 */
export function readSupportAddress(
  environment: Record<string, string | undefined>,
): string | undefined {
  const address = environment.DOCKLEAF_SUPPORT_ADDRESS?.trim();
  if (!address) {
    if (!environment.DOCKLEAF_STORE_BUILD) return undefined;
    throw new Error('DOCKLEAF_SUPPORT_ADDRESS is required in a store build. See docs/release.md');
  }
  if (!z.email().safeParse(address).success) {
    throw new Error(`DOCKLEAF_SUPPORT_ADDRESS "${address}" is not an email address`);
  }
  return address;
}
