import type { ExpoConfig } from 'expo/config';
import { describe, expect, it } from 'vitest';
import easConfig from '../../apps/mobile/eas.json';
import { runExpoCommand } from '../support/expo-cli';

const productionEnvironment = easConfig.build.production.env;

async function resolveSupportAddress(address: string, profileEnvironment = {}) {
  const environment = { ...profileEnvironment, DOCKLEAF_SUPPORT_ADDRESS: address };
  const config = await runExpoCommand<ExpoConfig>(
    'cli',
    ['config', '--type', 'public'],
    environment,
  );
  return config.extra?.supportAddress;
}

describe('the production profile', () => {
  it('fails without a support address', async () => {
    await expect(resolveSupportAddress('', productionEnvironment)).rejects.toThrow(
      'DOCKLEAF_SUPPORT_ADDRESS is required',
    );
  });

  it('fails with a value that is not an email address', async () => {
    await expect(
      resolveSupportAddress('mailto:help@example.com', productionEnvironment),
    ).rejects.toThrow('"mailto:help@example.com" is not an email address');
  });

  it('passes the trimmed address to the app', async () => {
    expect(await resolveSupportAddress(' help@example.com\n', productionEnvironment)).toBe(
      'help@example.com',
    );
  });
});

describe('a build without a profile', () => {
  it('needs no support address', async () => {
    expect(await resolveSupportAddress('')).toBeUndefined();
  });
});
