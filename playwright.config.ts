import { defineConfig } from '@playwright/test';
import which from 'which';

import { ROOT_DIRECTORY } from './dev/scripts/paths';
import { API_PORT, PREVIEW_PORT, UPSTREAM_PORT } from './e2e/support/ports';

// The address of a preview that is already running, such as that of `npm run dev`.
const externalBaseUrl = process.env.E2E_BASE_URL;
const previewUrl = `http://127.0.0.1:${PREVIEW_PORT}`;

const RATE_LIMIT_SPEC = 'rate-limit.spec.ts';

/** The fake upstream, the server and a preview that is exported with `exportOptions`. */
export function createWebServers(exportOptions: string[] = []) {
  const servers = [
    {
      name: 'upstream',
      command: 'tsx dev/upstream/main.ts',
      env: { UPSTREAM_PORT, CLOSES_DIRECTORY: '' },
      port: Number(UPSTREAM_PORT),
    },
    {
      name: 'server',
      command: 'tsx e2e/support/start-server.ts',
      url: `http://127.0.0.1:${API_PORT}/health`,
    },
    {
      name: 'preview',
      command: `tsx e2e/support/export-preview.ts ${exportOptions.join(' ')} && sirv dev/dist --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      url: previewUrl,
      timeout: 600_000,
    },
  ];

  return externalBaseUrl ? [] : servers.map((server) => ({ ...server, cwd: ROOT_DIRECTORY }));
}

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: externalBaseUrl ?? previewUrl,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: which.sync(process.env.CHROMIUM_PATH ?? 'chromium') },
  },
  projects: [
    { name: 'app', testIgnore: RATE_LIMIT_SPEC },
    // A provider rate limit pauses the server's calls for every symbol, so these tests run last.
    { name: 'rate-limit', testMatch: RATE_LIMIT_SPEC, dependencies: ['app'], workers: 1 },
  ],
  webServer: createWebServers(),
});
