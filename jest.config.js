// These packages publish ES modules or TypeScript, which Jest cannot load without Babel.
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@shopify',
  'expo',
  'jotai-family',
  'lucide-react-native',
  'react-error-boundary',
  'react-native',
  'standard-navigation',
  'uuid',
];

// One zone on each side of New York and of UTC, so every test also checks that dates do not shift.
const TIME_ZONES = { ios: 'America/Los_Angeles', android: 'Asia/Tokyo' };

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/app', '<rootDir>/dev'],
    testMatch: ['**/*.test.tsx'],
    testEnvironment: '<rootDir>/app/src/testing/jest-environment.js',
    testEnvironmentOptions: {
      customExportConditions: ['require', 'react-native'],
      timeZone: TIME_ZONES[platform],
    },
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/react-native-skia/jestSetup.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/app/src/testing/jest-setup.ts'],
    clearMocks: true,
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: 2,
  // The first test of a run includes Babel's transformation of React Native.
  testTimeout: 60_000,
};
