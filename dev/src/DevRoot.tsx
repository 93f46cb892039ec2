import { lazy, Suspense, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { loadCanvasKit } from './browser/canvaskit';

// In a browser, Skia reads the CanvasKit global on import, so the app must load after it.
const DevApp = lazy(async () => {
  if (Platform.OS === 'web') await loadCanvasKit();
  const { prepareDevApp } = await import('./DevApp');
  return { default: await prepareDevApp() };
});

export function DevRoot(): ReactElement {
  return (
    <Suspense>
      <DevApp />
    </Suspense>
  );
}
