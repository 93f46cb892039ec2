// Replaces expo-localization in unit tests.

export interface DeviceLocale {
  languageTag: string;
  decimalSeparator: string | null;
  digitGroupingSeparator: string | null;
}

export const LOCALES = {
  'en-US': { languageTag: 'en-US', decimalSeparator: '.', digitGroupingSeparator: ',' },
  'de-DE': { languageTag: 'de-DE', decimalSeparator: ',', digitGroupingSeparator: '.' },
  'de-CH': { languageTag: 'de-CH', decimalSeparator: '.', digitGroupingSeparator: '’' },
  'fr-FR': { languageTag: 'fr-FR', decimalSeparator: ',', digitGroupingSeparator: '\u202f' },
  'ar-EG': { languageTag: 'ar-EG', decimalSeparator: '٫', digitGroupingSeparator: '٬' },
} satisfies Record<string, DeviceLocale>;

let deviceLocale: DeviceLocale = LOCALES['en-US'];

/** The app reads the locale on import, so import the module under test again afterwards. */
export function setDeviceLocale(locale: DeviceLocale): void {
  deviceLocale = locale;
}

export function getLocales(): DeviceLocale[] {
  return [deviceLocale];
}
