// Lets the Expo CLI load the TypeScript file that is imported below.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { createAppConfig } from '../apps/mobile/app.config';
import {
  BLOCKED_PERMISSIONS,
  INTERNET_PERMISSION,
} from '../apps/mobile/config/android-permissions';

const ASSET_DIRECTORY = '../apps/mobile/assets';

const productionConfig = createAppConfig(ASSET_DIRECTORY);

const config: ExpoConfig = {
  ...productionConfig,
  android: {
    ...productionConfig.android,
    // A debug build loads its bundle from Metro.
    blockedPermissions: BLOCKED_PERMISSIONS.filter((name) => name !== INTERNET_PERMISSION),
  },
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: `${ASSET_DIRECTORY}/splash-icon.png` },
};

export default config;
