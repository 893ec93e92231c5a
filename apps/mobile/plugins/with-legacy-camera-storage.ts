import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const STORAGE_PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9_API_LEVEL = '28';

/**
 * Limits WRITE_EXTERNAL_STORAGE to Android 9 and earlier, where expo-image-picker does not open the
 * camera without it. Block the permission instead once `minSdkVersion` exceeds 28.
 */
export const withLegacyCameraStorage: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const permissions = manifestConfig.modResults.manifest['uses-permission'];
    const permission = permissions?.find(({ $ }) => $['android:name'] === STORAGE_PERMISSION);
    if (!permission) throw new Error(`AndroidManifest.xml does not declare ${STORAGE_PERMISSION}`);
    Object.assign(permission.$, {
      'android:maxSdkVersion': ANDROID_9_API_LEVEL,
      'tools:replace': 'android:maxSdkVersion',
    });
    return manifestConfig;
  });
