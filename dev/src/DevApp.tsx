import { App } from '@corridor/app/src/App';
import type { ComponentType } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createDevServices } from './dev-services';
import { DevBar } from './DevBar';

/** The production app with stand-ins, below the bar that opens the dev menu. */
export async function prepareDevApp(): Promise<ComponentType> {
  const services = await createDevServices();
  return function DevApp() {
    return (
      <SafeAreaProvider>
        <DevBar services={services} />
        <App adapters={services.adapters} />
      </SafeAreaProvider>
    );
  };
}
