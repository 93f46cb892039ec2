import { Appearance } from 'react-native';

import { createApiClient } from '../api/client';
import type { Adapters } from './adapters';
import { DeviceDatePicker } from './DatePicker';
import { deviceNetwork } from './network';
import { deviceSharing } from './sharing';
import { deviceSpeech } from './speech';
import { storeBilling } from './store-billing';

export function createDeviceAdapters(apiUrl: string): Adapters {
  return {
    api: createApiClient(apiUrl),
    billing: storeBilling,
    network: deviceNetwork,
    sharing: deviceSharing,
    speech: deviceSpeech,
    DatePicker: DeviceDatePicker,
    setNativeColorScheme: (colorScheme) =>
      Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme),
  };
}
