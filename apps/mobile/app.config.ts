import type { ExpoConfig } from 'expo/config';

/** `assetDirectory` is relative to the Expo project that uses the config. */
export function createAppConfig(assetDirectory: string): ExpoConfig {
  return {
    name: 'Dockleaf',
    slug: 'dockleaf',
    description: 'Allergy Reaction Journal',
    version: '1.0.0',
    scheme: 'dockleaf',
    platforms: ['ios', 'android'],
    userInterfaceStyle: 'automatic',
    icon: `${assetDirectory}/icon.png`,
    ios: { bundleIdentifier: 'app.dockleaf.journal', supportsTablet: true },
    android: {
      package: 'app.dockleaf.journal',
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/adaptive-icon.png`,
        backgroundColor: '#3F6F5E',
      },
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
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
    ],
    extra: { supportAddress: process.env.DOCKLEAF_SUPPORT_ADDRESS },
  };
}

export default createAppConfig('./assets');
