import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { createDeviceAdapters } from './src/platform/device-adapters';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the bundle is built');

const adapters = createDeviceAdapters(apiUrl);

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { adapters }));
