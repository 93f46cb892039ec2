import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './paths';

/** Runs `expo export` with `exportArguments`, which writes `<projectDirectory>/dist`. */
export function exportProject(
  projectDirectory: string,
  exportArguments: string[],
  publicVariables: Record<`EXPO_PUBLIC_${string}`, string>,
): void {
  // Metro caches modules in TMPDIR with EXPO_PUBLIC_ values inlined, so each set of values gets
  // its own cache and cannot appear in another build.
  const cacheKey = createHash('sha256').update(JSON.stringify(publicVariables)).digest('hex');
  const cacheDirectory = path.join(ROOT_DIRECTORY, 'node_modules/.cache', cacheKey.slice(0, 8));
  mkdirSync(cacheDirectory, { recursive: true });

  execFileSync('npx', ['expo', 'export', ...exportArguments], {
    cwd: projectDirectory,
    env: { ...process.env, ...publicVariables, TMPDIR: cacheDirectory },
    stdio: 'inherit',
  });
}
