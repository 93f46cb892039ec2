import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { findSourceProblems, sourceMapSchema } from './bundle-problems';
import { exportProject } from './export-project';
import { APP_DIRECTORY } from './paths';
import { runScript } from './run-script';

const PLATFORMS = ['ios', 'android'];
const ENTRY_SOURCE = '/app/index.ts';

// Set during the export, so that a value which reaches the app by any route is found.
const SENTINEL_KEY = 'sentinel-server-key';
const KEY_VARIABLES = ['ALPACA_API_KEY_ID', 'ALPACA_API_SECRET_KEY', 'AI_API_KEY'];

function checkBundle(platform: string): void {
  const directory = path.join(APP_DIRECTORY, 'dist/_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((fileName) => fileName.endsWith('.js'));
  if (!bundleName) throw new Error(`${directory} has no bundle`);

  const bundlePath = path.join(directory, bundleName);
  const sourceMap = sourceMapSchema.parse(JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')));
  if (!sourceMap.sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map lacks ${ENTRY_SOURCE}: its path format changed`);
  }

  const problems = findSourceProblems(sourceMap);
  if (readFileSync(bundlePath, 'utf8').includes(SENTINEL_KEY)) {
    problems.push(`the bundle contains the value of one of ${KEY_VARIABLES.join(', ')}`);
  }
  if (problems.length > 0) throw new Error(`The ${platform} bundle fails:\n${problems.join('\n')}`);

  console.log(`${platform}: ${sourceMap.sources.length} sources, no development code and no key`);
}

runScript(() => {
  for (const name of KEY_VARIABLES) process.env[name] = SENTINEL_KEY;
  exportProject(
    APP_DIRECTORY,
    // Hermes's compiler has no build for Linux on Arm, and the checks read JavaScript.
    [
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      '--source-maps',
      '--no-bytecode',
    ],
    { EXPO_PUBLIC_API_URL: 'https://api.example.com' },
  );
  PLATFORMS.forEach(checkBundle);
});
