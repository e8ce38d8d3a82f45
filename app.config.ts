import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

const BRAND_COLOR = '#A35830';
const LOCATION_PERMISSION_TEXT = 'המיקום משמש לדיווח על עומס ולמיון המקומות לפי המרחק מכם.';
const PHOTOS_PERMISSION_TEXT = 'הגישה לתמונות מאפשרת לעורכים לצרף תמונות למקומות.';

// In a pathPattern, "." is any character. These match a place id plus up to three stray
// characters, but not /p/:id/invite.ics, which must open in the browser.
const INVITATION_PATH_PATTERNS = [36, 37, 38, 39].map((length) => `/p/${'.'.repeat(length)}`);

type Plugins = NonNullable<ExpoConfig['plugins']>;

function readSetting(name: string): string | undefined {
  return z.string().trim().optional().parse(process.env[name]) || undefined;
}

function readApiUrl(): URL {
  const isRelease = readSetting('NODE_ENV') === 'production';
  const text = readSetting('EXPO_PUBLIC_API_URL') ?? (isRelease ? '' : 'http://localhost:4000');
  const pattern = isRelease ? /^https:\/\/[^/]+\/?$/ : /^https?:\/\/[^/]+\/?$/;
  if (!pattern.test(text)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be the API's https origin, received "${text}"`);
  }
  return new URL(text);
}

/** The Firebase plugins throw unless the Google services files exist. */
function listFirebasePlugins(hasServicesFiles: boolean): Plugins {
  if (!hasServicesFiles) return [];
  return [
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    '@react-native-firebase/crashlytics',
  ];
}

export default function createConfig(): ExpoConfig {
  const apiUrl = readApiUrl();
  const hasAppLinks = apiUrl.protocol === 'https:';
  const [, appleTeamId, bundleIdentifier = 'app.shvilon'] =
    /^(\w+)\.(.+)$/.exec(readSetting('IOS_APP_ID') ?? '') ?? [];
  const mapKeys = {
    ios: readSetting('GOOGLE_MAPS_IOS_KEY'),
    android: readSetting('GOOGLE_MAPS_ANDROID_KEY'),
  };
  const servicesFiles = {
    ios: readSetting('GOOGLE_SERVICES_PLIST'),
    android: readSetting('GOOGLE_SERVICES_JSON'),
  };

  return {
    name: 'שבילון',
    slug: 'shvilon',
    scheme: 'shvilon',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    extra: {
      apiUrl: apiUrl.origin,
      hasMapKey: { ios: Boolean(mapKeys.ios), android: Boolean(mapKeys.android) },
    },
    ios: {
      appleTeamId,
      bundleIdentifier,
      googleServicesFile: servicesFiles.ios,
      associatedDomains: hasAppLinks ? [`applinks:${apiUrl.host}`] : undefined,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        CFBundleDevelopmentRegion: 'he',
        LSApplicationQueriesSchemes: ['waze', 'comgooglemaps', 'whatsapp'],
      },
    },
    android: {
      package: readSetting('ANDROID_PACKAGE') ?? 'app.shvilon',
      googleServicesFile: servicesFiles.android,
      adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
      blockedPermissions: [
        'SYSTEM_ALERT_WINDOW',
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
      ].map((name) => `android.permission.${name}`),
      intentFilters: hasAppLinks
        ? [
            {
              action: 'VIEW',
              autoVerify: true,
              category: ['BROWSABLE', 'DEFAULT'],
              data: INVITATION_PATH_PATTERNS.map((pathPattern) => ({
                scheme: 'https',
                host: apiUrl.hostname,
                pathPattern,
              })),
            },
          ]
        : undefined,
    },
    plugins: [
      ['./plugins/withAndroidQueries.cjs', ['waze', 'google.navigation', 'geo', 'whatsapp']],
      ['expo-localization', { supportsRTL: true, forcesRTL: true, supportedLocales: ['he'] }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash.png',
          imageWidth: 160,
          backgroundColor: '#F5F0E8',
          dark: { backgroundColor: '#1A1714' },
        },
      ],
      [
        'expo-audio',
        { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_PERMISSION_TEXT,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: PHOTOS_PERMISSION_TEXT,
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'react-native-maps',
        { iosGoogleMapsApiKey: mapKeys.ios, androidGoogleMapsApiKey: mapKeys.android },
      ],
      // Google Maps needs static frameworks, which Firebase supports only without SPM.
      [
        'expo-build-properties',
        { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
      ],
      ...listFirebasePlugins(Boolean(servicesFiles.ios ?? servicesFiles.android)),
    ],
  };
}
