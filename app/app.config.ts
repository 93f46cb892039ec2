import type { ExpoConfig } from 'expo/config';

export const APPLICATION_ID = 'com.corridor.app';
const ACCENT_COLOR = '#2563EB';
const LIGHT_BACKGROUND_COLOR = '#F8FAFC';
const DARK_BACKGROUND_COLOR = '#0E1117';

const ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
];

/** Requested by Expo's template or by a library, for features that Corridor does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** The reason codes that React Native, AsyncStorage and the Expo modules declare. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['85F4.1', 'E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  // Prompt text is passed to an AI model, whose operator may retain it.
  NSPrivacyCollectedDataTypes: [
    {
      NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeOtherUserContent',
      NSPrivacyCollectedDataTypeLinked: false,
      NSPrivacyCollectedDataTypeTracking: false,
      NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
    },
  ],
  NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reasons]) => ({
    NSPrivacyAccessedAPIType: type,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};

interface Variant {
  name: string;
  slug: string;
  applicationId: string;
  /** Relative to the Expo project that uses the configuration. */
  assetDirectory: string;
  /** Whether iOS may use HTTP on the local network. Android allows HTTP in debug builds only. */
  allowsLocalHttp: boolean;
}

/** The native configuration that the production and development projects share. */
export function createConfig(variant: Variant): ExpoConfig {
  const { name, slug, applicationId, assetDirectory, allowsLocalHttp } = variant;
  return {
    name,
    slug,
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: ACCENT_COLOR,
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: applicationId,
      buildNumber: '1',
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: allowsLocalHttp,
        },
      },
      privacyManifests: PRIVACY_MANIFEST,
    },
    android: {
      package: applicationId,
      versionCode: 1,
      allowBackup: false,
      permissions: ANDROID_PERMISSIONS,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/adaptive-icon.png`,
        backgroundColor: ACCENT_COLOR,
      },
    },
    plugins: [
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/splash-light.png`,
          imageWidth: 120,
          backgroundColor: LIGHT_BACKGROUND_COLOR,
          dark: {
            image: `${assetDirectory}/splash-dark.png`,
            backgroundColor: DARK_BACKGROUND_COLOR,
          },
        },
      ],
    ],
  };
}

function assertHttpsApiUrl(apiUrl = ''): void {
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, received "${apiUrl}"`);
  }
}

export default function createProductionConfig(): ExpoConfig {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  // Tools that only read the configuration need no address. Expo sets NODE_ENV for a release bundle.
  if (apiUrl !== undefined || process.env.NODE_ENV === 'production') {
    assertHttpsApiUrl(apiUrl);
  }
  return createConfig({
    name: 'Corridor',
    slug: 'corridor',
    applicationId: APPLICATION_ID,
    assetDirectory: './assets',
    allowsLocalHttp: false,
  });
}
