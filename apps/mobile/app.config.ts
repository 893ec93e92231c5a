// Lets the Expo CLI load the TypeScript files that are imported below.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { BLOCKED_PERMISSIONS } from './config/android-permissions';
import { PRIVACY_MANIFEST } from './config/ios-privacy-manifest';
import { readSupportAddress } from './config/support-address';
import { withLegacyCameraStorage } from './plugins/with-legacy-camera-storage';
import { withoutPushEntitlement } from './plugins/without-push-entitlement';

/** `assetDirectory` is relative to the Expo project that uses the config. */
export function createAppConfig(assetDirectory: string): ExpoConfig {
  const config: ExpoConfig = {
    name: 'Dockleaf',
    slug: 'dockleaf',
    description: 'Allergy Reaction Journal',
    version: '1.0.0',
    scheme: 'dockleaf',
    platforms: ['ios', 'android'],
    // On a phone in landscape, the keyboard would cover a whole form. An iPad still rotates.
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: 'app.dockleaf.journal',
      supportsTablet: true,
      privacyManifests: PRIVACY_MANIFEST,
    },
    android: {
      package: 'app.dockleaf.journal',
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/adaptive-icon.png`,
        backgroundColor: '#3F6F5E',
      },
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: BLOCKED_PERMISSIONS,
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/splash-icon.png`,
          imageWidth: 112,
          backgroundColor: '#FAF7F2',
          dark: { backgroundColor: '#101714' },
        },
      ],
      ['expo-notifications', { icon: `${assetDirectory}/notification-icon.png`, color: '#3F6F5E' }],
      [
        'expo-image-picker',
        {
          cameraPermission:
            'Dockleaf uses the camera to add a photo to a reaction in your journal.',
          // Never requested. The App Store requires it because the module links the Photos API.
          photosPermission: 'Dockleaf adds the photos you choose to a reaction in your journal.',
          microphonePermission: false,
        },
      ],
      [
        'expo-local-authentication',
        { faceIDPermission: 'Dockleaf uses Face ID to unlock your journal.' },
      ],
    ],
    extra: { supportAddress: readSupportAddress(process.env) },
  };
  return withoutPushEntitlement(withLegacyCameraStorage(config));
}

export default createAppConfig('./assets');
