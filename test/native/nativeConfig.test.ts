import { runExpo } from '../support/expoCli';

const RELEASE_SETTINGS = { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: 'https://shvilon.test' };

/** Returns the native files that `expo prebuild` would write. */
async function generateNativeConfig(settings) {
  const config = JSON.parse(
    await runExpo(['config', '--type=introspect', '--json'], { ...RELEASE_SETTINGS, ...settings }),
  );
  const { ios, android } = config._internal.modResults;
  return {
    config,
    ...ios,
    manifest: android.manifest.manifest,
    strings: android.strings.resources.string,
  };
}

const getName = (element) => element.$['android:name'];

describe('a release build without keys', () => {
  let native;
  beforeAll(async () => {
    native = await generateNativeConfig();
  });

  test('declares the query schemes on iOS', () => {
    expect(native.infoPlist.LSApplicationQueriesSchemes).toEqual([
      'waze',
      'comgooglemaps',
      'whatsapp',
    ]);
  });

  test("adds the query schemes on Android beside the template's https", () => {
    const schemes = native.manifest.queries[0].intent.map(
      (intent) => intent.data[0].$['android:scheme'],
    );
    expect(schemes).toEqual(['https', 'waze', 'google.navigation', 'geo', 'whatsapp']);
  });

  test('forces RTL on both platforms', () => {
    expect(native.infoPlist.ExpoLocalization_forcesRTL).toBe(true);
    expect(native.strings.find(({ $ }) => $.name === 'ExpoLocalization_forcesRTL')._).toBe('true');
  });

  test('runs only audio in the background on iOS', () => {
    expect(native.infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  test('asks iOS for photos and foreground location only, in Hebrew', () => {
    // expo-dev-client adds the local network text, and removes it in release builds.
    const texts = Object.entries(native.infoPlist).filter(([key]) =>
      /^NS(?!LocalNetwork).*UsageDescription$/.test(key),
    );
    expect(Object.fromEntries(texts)).toEqual({
      NSLocationWhenInUseUsageDescription: expect.stringMatching(/^[א-ת .]+$/),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^[א-ת .]+$/),
    });
  });

  test('asks Android for no microphone, camera, storage or background location', () => {
    const permissions = native.manifest['uses-permission'].filter(
      ({ $ }) => $['tools:node'] !== 'remove',
    );
    expect(permissions.map((permission) => getName(permission).split('.').at(-1)).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'VIBRATE',
    ]);
  });

  test("associates the API's domain on iOS", () => {
    expect(native.entitlements['com.apple.developer.associated-domains']).toEqual([
      'applinks:shvilon.test',
    ]);
  });

  test.each([
    ['', true],
    ['.', true],
    ['/invite.ics', false],
  ])('Android opens /p/:id%s in the app: %s', (suffix, expected) => {
    const filters = native.manifest.application[0].activity[0]['intent-filter'];
    const { data } = filters.find((filter) => filter.$?.['android:autoVerify'] === 'true');
    const patterns = data.map(
      ({ $ }) => new RegExp(`^${$['android:host']}${$['android:pathPattern']}$`),
    );
    const link = `shvilon.test/p/3f2b8c1e-9a4d-4e6f-8b7a-0c1d2e3f4a5b${suffix}`;
    expect(patterns.some((pattern) => pattern.test(link))).toBe(expected);
  });

  test('registers the shvilon scheme', () => {
    expect(native.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('shvilon');
  });

  test('has neither Firebase nor a Google map', () => {
    expect(JSON.stringify(native.config.plugins)).not.toContain('firebase');
    expect(native.config.extra.hasMapKey).toEqual({ ios: false, android: false });
  });
});

describe('a release build with keys', () => {
  let native;
  beforeAll(async () => {
    native = await generateNativeConfig({
      IOS_APP_ID: 'TEAM123456.il.example.shvilon',
      GOOGLE_MAPS_IOS_KEY: 'ios-key',
      GOOGLE_MAPS_ANDROID_KEY: 'android-key',
      GOOGLE_SERVICES_JSON: './google-services.json',
    });
  });

  test('passes the map key to each platform', () => {
    const metadata = native.manifest.application[0]['meta-data'];
    expect(metadata.find((item) => getName(item).endsWith('geo.API_KEY')).$['android:value']).toBe(
      'android-key',
    );
    expect(native.infoPlist.GMSApiKey).toBe('ios-key');
  });

  test('enables Crashlytics', () => {
    expect(native.config.plugins).toContain('@react-native-firebase/crashlytics');
  });

  test('takes the team and bundle identifier from IOS_APP_ID', () => {
    expect(native.config.ios).toMatchObject({
      appleTeamId: 'TEAM123456',
      bundleIdentifier: 'il.example.shvilon',
    });
  });
});

test.each(['', 'http://shvilon.test'])(
  'a release build refuses the API address %j',
  async (url) => {
    await expect(generateNativeConfig({ EXPO_PUBLIC_API_URL: url })).rejects.toThrow(
      'EXPO_PUBLIC_API_URL must be',
    );
  },
);
