// Expo compiles only this file; tsx lets it import the production project's TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { APPLICATION_ID, createConfig } from '../app/app.config';

const config = createConfig({
  name: 'Corridor Dev',
  slug: 'corridor-dev',
  applicationId: `${APPLICATION_ID}.dev`,
  assetDirectory: '../app/assets',
  allowsLocalHttp: true,
});

export default {
  ...config,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
} satisfies ExpoConfig;
