import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

const COLOR_SCHEMES = ['light', 'dark'] as const;
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

export default defineConfig({
  ...baseConfig,
  testDir: 'e2e/screenshots',
  testMatch: '*.shots.ts',
  projects: COLOR_SCHEMES.flatMap((colorScheme) =>
    VIEWPORTS.map((viewport) => ({
      name: `${colorScheme}-${viewport.width}x${viewport.height}`,
      use: { colorScheme, viewport, deviceScaleFactor: 2 },
    })),
  ),
});
