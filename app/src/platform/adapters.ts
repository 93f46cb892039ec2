import type { ComponentType } from 'react';

import type { ApiClient } from '../api/client';
import type { ColorScheme } from '../theme/colors';
import type { Billing } from './billing';
import type { DatePickerProps } from './DatePicker';
import type { Network } from './network';
import type { Sharing } from './sharing';
import type { Speech } from './speech';

/** The services that an entry point passes to the app. */
export interface Adapters {
  api: ApiClient;
  billing: Billing;
  network: Network;
  sharing: Sharing;
  speech: Speech;
  DatePicker: ComponentType<DatePickerProps>;
  /** Themes native UI, such as the keyboard and pickers. */
  setNativeColorScheme(colorScheme: ColorScheme | 'system'): void;
}
