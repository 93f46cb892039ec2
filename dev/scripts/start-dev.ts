import { concurrently } from 'concurrently';

import { copyCanvasKit } from './canvaskit';
import { prepareDatabase, prepareDisposableDatabase } from './database';
import { DEV_DIRECTORY, ROOT_DIRECTORY, SERVER_DIRECTORY } from './paths';
import { runScript } from './run-script';
import { getCorsOrigins, getFakeModelSettings, getFakeProviderSettings } from './server-settings';

const { API_PORT = '8000', EXPO_PORT = '8081', UPSTREAM_PORT = '8001' } = process.env;

// With real prices the fake upstream stays off, so canned advice never appears beside them.
const isDemoData = !process.env.ALPACA_API_KEY_ID;
const hasModelSettings = Boolean(process.env.AI_BASE_URL);

async function prepareServerSettings() {
  if (!isDemoData) return { DATABASE_URL: await prepareDatabase() };
  return {
    DATABASE_URL: await prepareDisposableDatabase('demo'),
    ...getFakeProviderSettings(UPSTREAM_PORT),
    ...(hasModelSettings ? {} : getFakeModelSettings(UPSTREAM_PORT)),
  };
}

runScript(async () => {
  const serverSettings = await prepareServerSettings();
  copyCanvasKit();

  const upstream = {
    name: 'upstream',
    command: 'tsx dev/upstream/main.ts',
    cwd: ROOT_DIRECTORY,
    env: { UPSTREAM_PORT },
  };
  const server = {
    name: 'server',
    // Listens on every interface, so that a phone on the same network reaches it.
    command: `.venv/bin/uvicorn corridor.app:create_app --factory --host 0.0.0.0 --port ${API_PORT} --no-access-log --reload --reload-dir corridor`,
    cwd: SERVER_DIRECTORY,
    env: { CORS_ORIGINS: process.env.CORS_ORIGINS ?? getCorsOrigins(EXPO_PORT), ...serverSettings },
  };
  const expo = {
    name: 'expo',
    command: `expo start --port ${EXPO_PORT}`,
    cwd: DEV_DIRECTORY,
    env: { EXPO_PUBLIC_API_PORT: API_PORT, EXPO_PUBLIC_IS_DEMO_DATA: String(isDemoData) },
    // Expo needs the terminal itself for its QR code and keyboard commands.
    raw: true,
  };

  const { result } = concurrently(isDemoData ? [upstream, server, expo] : [server, expo], {
    killOthersOn: ['failure', 'success'],
    successCondition: 'first',
  });
  await result.catch(() => {
    throw new Error('A development process failed. Its output is above.');
  });
});
