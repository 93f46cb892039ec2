// Usage: tsx e2e/support/export-preview.ts [options of `expo export`]

import { copyCanvasKit } from '../../dev/scripts/canvaskit';
import { exportProject } from '../../dev/scripts/export-project';
import { DEV_DIRECTORY } from '../../dev/scripts/paths';
import { runScript } from '../../dev/scripts/run-script';
import { API_PORT } from './ports';

runScript(() => {
  copyCanvasKit();
  exportProject(DEV_DIRECTORY, ['--platform', 'web', ...process.argv.slice(2)], {
    EXPO_PUBLIC_API_PORT: API_PORT,
    EXPO_PUBLIC_IS_DEMO_DATA: 'true',
  });
});
