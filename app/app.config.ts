import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.corridor.app';
const ICON_BACKGROUND_COLOR = '#2563EB';
const LIGHT_BACKGROUND_COLOR = '#F8FAFC';
const DARK_BACKGROUND_COLOR = '#0E1117';

interface Variant {
  name: string;
  slug: string;
  applicationId: string;
  /** Relative to the Expo project that uses the configuration. */
  assetDirectory: string;
}

/** The native configuration that the production and development projects share. */
export function createConfig({ name, slug, applicationId, assetDirectory }: Variant): ExpoConfig {
  return {
    name,
    slug,
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetDirectory}/icon.png`,
    ios: { bundleIdentifier: applicationId, buildNumber: '1' },
    android: {
      package: applicationId,
      versionCode: 1,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/adaptive-icon.png`,
        backgroundColor: ICON_BACKGROUND_COLOR,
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

export default function createProductionConfig(): ExpoConfig {
  return createConfig({
    name: 'Corridor',
    slug: 'corridor',
    applicationId: APPLICATION_ID,
    assetDirectory: './assets',
  });
}
