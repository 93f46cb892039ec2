import { execFileSync } from 'node:child_process';

import { prepareDisposableDatabase } from '../../dev/scripts/database';
import { SERVER_DIRECTORY } from '../../dev/scripts/paths';
import { runScript } from '../../dev/scripts/run-script';
import {
  getCorsOrigins,
  getFakeModelSettings,
  getFakeProviderSettings,
} from '../../dev/scripts/server-settings';
import { API_PORT, PREVIEW_PORT, UPSTREAM_PORT } from './ports';

runScript(async () => {
  const env = {
    ...process.env,
    DATABASE_URL: await prepareDisposableDatabase('e2e'),
    CORS_ORIGINS: getCorsOrigins(PREVIEW_PORT),
    ...getFakeProviderSettings(UPSTREAM_PORT),
    ...getFakeModelSettings(UPSTREAM_PORT),
  };
  execFileSync(
    '.venv/bin/uvicorn',
    ['corridor.app:create_app', '--factory', '--port', API_PORT, '--log-level', 'error'],
    { cwd: SERVER_DIRECTORY, env, stdio: 'inherit' },
  );
});
