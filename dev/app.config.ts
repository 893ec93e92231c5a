// Lets the Expo CLI load the TypeScript file that is imported below.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { createAppConfig } from '../apps/mobile/app.config';

const ASSET_DIRECTORY = '../apps/mobile/assets';

const config: ExpoConfig = {
  ...createAppConfig(ASSET_DIRECTORY),
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: `${ASSET_DIRECTORY}/splash-icon.png` },
};

export default config;
