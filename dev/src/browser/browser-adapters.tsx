import type { Adapters } from '@corridor/app/src/platform/adapters';
import type { DatePickerProps } from '@corridor/app/src/platform/DatePicker';
import type { Network } from '@corridor/app/src/platform/network';
import type { Sharing } from '@corridor/app/src/platform/sharing';
import type { ReactElement } from 'react';

import { createFakeSpeech } from '../../fakes/fake-speech';

const browserNetwork: Network = {
  subscribe(listener) {
    const notifyListener = (): void => listener(navigator.onLine);
    const controller = new AbortController();
    window.addEventListener('online', notifyListener, { signal: controller.signal });
    window.addEventListener('offline', notifyListener, { signal: controller.signal });
    notifyListener();
    return () => controller.abort();
  },
};

/** A download stands in for the share sheet. */
const browserSharing: Sharing = {
  async shareImage(uri) {
    Object.assign(document.createElement('a'), { href: uri, download: 'corridor.png' }).click();
  },
};

function BrowserDatePicker({ date, minDate, maxDate, onChange }: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label="Date picker"
      defaultValue={date}
      min={minDate}
      max={maxDate}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{ padding: 12, font: 'inherit' }}
    />
  );
}

/** Stand-ins for the phone services that a browser lacks. */
export function createBrowserAdapters(): Omit<Adapters, 'api' | 'billing'> {
  // A phone draws no focus ring inside a field.
  document.head.insertAdjacentHTML('beforeend', '<style>input, textarea { outline: none }</style>');
  return {
    network: browserNetwork,
    sharing: browserSharing,
    speech: createFakeSpeech(),
    DatePicker: BrowserDatePicker,
    setNativeColorScheme(colorScheme) {
      document.documentElement.style.colorScheme =
        colorScheme === 'system' ? 'light dark' : colorScheme;
    },
  };
}
