import { cpSync } from 'node:fs';
import path from 'node:path';

import { DEV_DIRECTORY } from './paths';

/** Copies Skia's browser build to where the preview loads it from. */
export function copyCanvasKit(): void {
  for (const fileName of ['canvaskit.js', 'canvaskit.wasm']) {
    cpSync(
      require.resolve(`canvaskit-wasm/bin/full/${fileName}`),
      path.join(DEV_DIRECTORY, 'public', fileName),
    );
  }
}
