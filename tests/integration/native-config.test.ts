import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { ExpoConfig } from 'expo/config';
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';
import { describe, expect, it } from 'vitest';
import { NODE_MODULES_DIRECTORY, runExpoCommand } from '../support/expo-cli';

interface IntrospectedConfig extends ExpoConfig {
  _internal: {
    modResults: {
      android: { manifest: AndroidManifest };
      ios: { entitlements: object; infoPlist: InfoPlist };
    };
  };
}

const config = await runExpoCommand<IntrospectedConfig>('cli', ['config', '--type', 'introspect']);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const permissions = manifest['uses-permission']!.map((permission) => permission.$);

const nativePackageFilePaths = readdirSync(NODE_MODULES_DIRECTORY)
  .filter((name) => /^(@?expo|react-native)/.test(name))
  .map((name) => path.join(NODE_MODULES_DIRECTORY, name))
  .flatMap((directory) => readdirSync(directory, { recursive: true, withFileTypes: true }))
  .map((entry) => path.join(entry.parentPath, entry.name));

/** Returns the first group of each match of `pattern` in the native packages' files. */
function searchNativePackages(pathSuffix: string, pattern: RegExp) {
  return nativePackageFilePaths
    .filter((filePath) => filePath.endsWith(path.normalize(pathSuffix)))
    .flatMap((filePath) => [...readFileSync(filePath, 'utf8').matchAll(pattern)])
    .map((match) => match[1]!);
}

describe('Android manifest', () => {
  it('turns cloud backup off', () => {
    expect(manifest.application![0]!.$['android:allowBackup']).toBe('false');
  });

  it("keeps only the permissions in use once the packages' manifests are merged", () => {
    const mergedNames = new Set(
      searchNativePackages(
        'src/main/AndroidManifest.xml',
        /<uses-permission[^>]*android:name="([^"]+)"/g,
      ),
    );
    for (const { 'android:name': name, 'tools:node': mergeRule } of permissions) {
      if (mergeRule === 'remove') mergedNames.delete(name);
      else mergedNames.add(name);
    }

    expect([...mergedNames].sort()).toEqual([
      'android.permission.CAMERA',
      'android.permission.DETECT_SCREEN_CAPTURE',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('limits external storage to the Android versions whose camera needs it', () => {
    expect(permissions).toContainEqual({
      'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
      'android:maxSdkVersion': '28',
      'tools:replace': 'android:maxSdkVersion',
    });
  });
});

describe('iOS configuration', () => {
  it('has no push or iCloud entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  it('has its own purpose string for the camera, Face ID and photos, and no other', () => {
    const purposes = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(purposes)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('journal'),
      NSFaceIDUsageDescription: expect.stringContaining('journal'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('journal'),
    });
  });

  it('declares no tracking and no collected data', () => {
    expect(config.ios?.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it("repeats the API categories and reasons of the packages' privacy manifests", () => {
    const expectedValues = searchNativePackages('PrivacyInfo.xcprivacy', /<string>([^<]+)</g);

    const declaredValues = config.ios!.privacyManifests!.NSPrivacyAccessedAPITypes!.flatMap(
      (apiType) => [apiType.NSPrivacyAccessedAPIType, ...apiType.NSPrivacyAccessedAPITypeReasons],
    );

    expect(new Set(declaredValues)).toEqual(new Set(expectedValues));
  });

  it('autolinks the iCloud backup exclusion', async () => {
    const { modules } = await runExpoCommand<{ modules: object[] }>('autolinking', [
      'resolve',
      '--platform',
      'apple',
    ]);

    expect(modules).toContainEqual(
      expect.objectContaining({
        swiftModuleNames: ['BackupExclusion'],
        appDelegateSubscribers: ['BackupExclusionAppDelegateSubscriber'],
      }),
    );
  });
});
