import { execFileSync } from 'node:child_process';

import type { ExpoConfig } from 'expo/config';
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

interface IntrospectedConfig extends ExpoConfig {
  _internal: {
    modResults: {
      ios: { infoPlist: InfoPlist; entitlements: object };
      android: { manifest: AndroidManifest };
    };
  };
}

const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function introspectReleaseConfig(apiUrl: string): IntrospectedConfig {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'web-client',
    },
  });
  return JSON.parse(output);
}

let config: IntrospectedConfig;

beforeAll(() => {
  config = introspectReleaseConfig('https://api.norte.example');
});

it('rejects a release whose API address is not HTTPS', () => {
  expect(() => introspectReleaseConfig('http://api.norte.example')).toThrow('an https:// URL');
});

describe('iOS', () => {
  it('has Sign in with Apple as its only entitlement', () => {
    expect(config._internal.modResults.ios.entitlements).toEqual({
      'com.apple.developer.applesignin': ['Default'],
    });
  });

  it('has no background mode', () => {
    expect(config._internal.modResults.ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  it('declares only the permissions in use', () => {
    const keys = Object.keys(config._internal.modResults.ios.infoPlist);

    // A build phase of expo-dev-client removes its local network key from release builds.
    expect(new Set(keys.filter((key) => key.endsWith('UsageDescription')))).toEqual(
      new Set([...USAGE_DESCRIPTION_KEYS, 'NSLocalNetworkUsageDescription']),
    );
  });

  it.each(USAGE_DESCRIPTION_KEYS)('has its own English and Spanish text for %s', (key) => {
    expect(config._internal.modResults.ios.infoPlist[key]).toMatch(/^Norte /);
    expect(config.locales).toHaveProperty(['es', 'ios', key], expect.stringMatching(/^Norte /));
  });

  it('declares no tracking in its privacy manifest', () => {
    expect(config.ios?.privacyManifests?.NSPrivacyTracking).toBe(false);
  });
});

describe('Android', () => {
  it('disables cloud backup', () => {
    const { application } = config._internal.modResults.android.manifest.manifest;

    expect(application?.[0]?.$['android:allowBackup']).toBe('false');
  });

  it("declares only the permissions in use, before the libraries' manifests are merged", () => {
    const permissions = config._internal.modResults.android.manifest.manifest['uses-permission']
      ?.filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
      .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));

    expect(permissions?.sort()).toEqual([
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });
});
