// The scrub readout formats on the UI thread, so these functions avoid Intl. A worklet must be
// defined after the worklets that it calls.
import type { PriceRange } from '../engine/probability/distribution';
import { DECIMAL_SEPARATOR, GROUP_SEPARATOR } from './locale';

const MINUS_SIGN = '−';

/** Formats the absolute value with the device's separators. */
export function formatDecimal(value: number, fractionDigits: number): string {
  'worklet';
  const [integerPart = '', fractionPart] = Math.abs(value).toFixed(fractionDigits).split('.');
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, GROUP_SEPARATOR);
  return fractionPart ? groupedPart + DECIMAL_SEPARATOR + fractionPart : groupedPart;
}

/** "$1,234.50" */
export function formatPrice(price: number): string {
  'worklet';
  return `$${formatDecimal(price, 2)}`;
}

/** Formats a fraction: 0.1607 with 2 digits is "16.07%". */
export function formatPercent(fraction: number, fractionDigits: number): string {
  'worklet';
  return `${formatDecimal(fraction * 100, fractionDigits)}%`;
}

/** "48.9%". The model never claims certainty, so extremes are "<0.1%" and ">99.9%". */
export function formatProbability(probability: number): string {
  'worklet';
  const permille = Math.round(probability * 1000);
  if (permille < 1) return `<${formatPercent(0.001, 1)}`;
  if (permille > 999) return `>${formatPercent(0.999, 1)}`;
  return formatPercent(permille / 1000, 1);
}

/** Formats 1 − probability so that it sums to 100% with `formatProbability(probability)`. */
export function formatComplement(probability: number): string {
  'worklet';
  return formatProbability(1 - Math.round(probability * 1000) / 1000);
}

/** Omits the decimals of a whole number: "515" or "17.50". */
export function formatStrike(strike: number): string {
  return formatDecimal(strike, strike.toFixed(2).endsWith('.00') ? 0 : 2);
}

/** Omits the cents of a whole amount: "$930" or "$17.50". */
export function formatDollars(amount: number): string {
  return `$${formatStrike(amount)}`;
}

/** At most six characters below $100,000, for chart labels. */
export function formatAxisPrice(price: number): string {
  return formatDecimal(price, price < 999.995 ? 2 : 0);
}

export function formatPriceRange({ low, high }: PriceRange): string {
  return `${formatPrice(low)} – ${formatPrice(high)}`;
}

export function formatVolatility(volatility: number): string {
  return formatPercent(volatility, 2);
}

/** Prefixes the sign of `value` to its formatted magnitude, unless that is zero: "−$930". */
export function formatSigned(value: number, formatMagnitude: (value: number) => string): string {
  const magnitude = formatMagnitude(Math.abs(value));
  if (!/[1-9]/.test(magnitude)) return magnitude;
  return (value < 0 ? MINUS_SIGN : '+') + magnitude;
}

/** Formats a value in percent: 0.57 is "+0.57%". */
export function formatChangePercent(changePercent: number): string {
  return formatSigned(changePercent / 100, (fraction) => formatPercent(fraction, 2));
}

/** "1 day" or "30 days". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatDecimal(count, 0)} ${noun}${count === 1 ? '' : 's'}`;
}

/** "1,660 of 1,944" */
export function formatRatio(count: number, totalCount: number): string {
  return `${formatDecimal(count, 0)} of ${formatDecimal(totalCount, 0)}`;
}

/** The text of a number field: no grouping and no trailing zeros. */
export function formatInputNumber(value: number): string {
  return String(Number(value.toFixed(4))).replace('.', DECIMAL_SEPARATOR);
}
