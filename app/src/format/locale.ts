import { getLocales } from 'expo-localization';

const [deviceLocale] = getLocales();

export const LANGUAGE_TAG = deviceLocale.languageTag;
export const DECIMAL_SEPARATOR = deviceLocale.decimalSeparator ?? '.';
export const GROUP_SEPARATOR = deviceLocale.digitGroupingSeparator ?? ',';
