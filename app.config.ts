import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, withEntitlementsPlist } from 'expo/config-plugins';

const STORAGE_PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';

/** Expo inlines these variables into the bundle, so a release cannot correct them later. */
function validateReleaseEnvironment(): void {
  if (!process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
    throw new Error('A release build requires EXPO_PUBLIC_API_URL to be an https:// URL.');
  }
  if (!process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID) {
    throw new Error('A release build requires EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID.');
  }
}

/** expo-notifications always adds the push entitlement, which local notifications do not need. */
function removePushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/** expo-image-picker's camera needs the storage permission up to API level 28 only. */
function limitStoragePermission(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (modConfig) => {
    for (const { $: attributes } of modConfig.modResults.manifest['uses-permission'] ?? []) {
      if (attributes['android:name'] === STORAGE_PERMISSION) {
        Object.assign(attributes, {
          'android:maxSdkVersion': '28',
          'tools:replace': 'android:maxSdkVersion',
        });
      }
    }
    return modConfig;
  });
}

/** Completes the static configuration in app.json. */
export default function createAppConfig({ config }: { config: ExpoConfig }): ExpoConfig {
  if (process.env.NODE_ENV === 'production') {
    validateReleaseEnvironment();
  }
  return limitStoragePermission(removePushEntitlement(config));
}
