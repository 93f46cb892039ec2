import * as fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import {
  getLocales,
  LOCALES,
  setDeviceLocale,
  type DeviceLocale,
} from '../../../dev/fakes/fake-localization';
import { createDoubleArbitrary, PROPERTY_OPTIONS } from '../engine/test-support';
import {
  formatAxisPrice,
  formatChangePercent,
  formatComplement,
  formatCount,
  formatDollars,
  formatInputNumber,
  formatPrice,
  formatPriceRange,
  formatProbability,
  formatSigned,
  formatStrike,
  formatVolatility,
} from './numbers';
import { parseNumber } from './parse-number';

vi.mock('expo-localization', () => ({ getLocales }));

async function importWithLocale(locale: DeviceLocale): Promise<typeof import('./numbers')> {
  setDeviceLocale(locale);
  vi.resetModules();
  return import('./numbers');
}

describe('prices', () => {
  it.each([
    [0, '$0.00'],
    [17.5, '$17.50'],
    [999.999, '$1,000.00'],
    [1234567.891, '$1,234,567.89'],
  ])('formats %d as %s', (price, expected) => {
    expect(formatPrice(price)).toBe(expected);
  });

  it('agrees with Intl on any whole number of cents', () => {
    const intlFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });
    fc.assert(
      fc.property(fc.nat(), (cents) => {
        expect(formatPrice(cents / 100)).toBe(intlFormat.format(cents / 100));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('joins a range with an en dash', () => {
    expect(formatPriceRange({ low: 94.4275, high: 105.9014 })).toBe('$94.43 – $105.90');
  });

  it.each([
    [515, '515'],
    [17.5, '17.50'],
    [1050, '1,050'],
    [86.99999999999999, '87'],
  ])('formats the strike %d as %s', (strike, expected) => {
    expect(formatStrike(strike)).toBe(expected);
  });

  it.each([
    [999.99, '999.99'],
    [999.996, '1,000'],
    [12345.67, '12,346'],
  ])('fits the axis price %d in six characters as %s', (price, expected) => {
    expect(formatAxisPrice(price)).toBe(expected);
  });
});

describe('probabilities', () => {
  it.each([
    [0.4886, '48.9%', '51.1%'],
    [0.5, '50.0%', '50.0%'],
    [0.001, '0.1%', '99.9%'],
    [0.999, '99.9%', '0.1%'],
  ])('formats %d as %s above and %s below', (probability, above, below) => {
    expect([formatProbability(probability), formatComplement(probability)]).toEqual([above, below]);
  });

  it.each([
    [0, '<0.1%', '>99.9%'],
    [0.0004, '<0.1%', '>99.9%'],
    [0.9996, '>99.9%', '<0.1%'],
    [1, '>99.9%', '<0.1%'],
  ])('claims no certainty at %d', (probability, above, below) => {
    expect([formatProbability(probability), formatComplement(probability)]).toEqual([above, below]);
  });

  it('sums to 100% at every displayed value and every rounding tie', () => {
    const probabilities = Array.from({ length: 1997 }, (_, index) => (index + 2) / 2000);
    const sums = probabilities.map((probability) =>
      (
        parseFloat(formatProbability(probability)) + parseFloat(formatComplement(probability))
      ).toFixed(1),
    );
    expect(new Set(sums)).toEqual(new Set(['100.0']));
  });

  it('shows a volatility with two decimals', () => {
    expect(formatVolatility(0.160657)).toBe('16.07%');
  });
});

describe('signed values', () => {
  it.each([
    [930, '+$930'],
    [-930, '−$930'],
    [-17.5, '−$17.50'],
  ])('puts the sign of %d before the dollar sign', (amount, expected) => {
    expect(formatSigned(amount, formatDollars)).toBe(expected);
  });

  it.each([0, -0, 0.004, -0.004])('gives no sign to %d, which rounds to zero', (amount) => {
    expect(formatSigned(amount, formatPrice)).toBe('$0.00');
  });

  it.each([
    [0.57, '+0.57%'],
    [-12.3, '−12.30%'],
    [-0.001, '0.00%'],
  ])('formats a change of %d percent as %s', (changePercent, expected) => {
    expect(formatChangePercent(changePercent)).toBe(expected);
  });
});

describe('formatCount', () => {
  it.each([
    [0, '0 days'],
    [1, '1 day'],
    [2000, '2,000 days'],
  ])('formats %d as %s', (count, expected) => {
    expect(formatCount(count, 'day')).toBe(expected);
  });
});

describe('formatInputNumber', () => {
  it('omits grouping and trailing zeros', () => {
    expect(formatInputNumber(1250.5)).toBe('1250.5');
  });

  it('hides floating-point error', () => {
    expect(formatInputNumber(0.07 * 100)).toBe('7');
  });

  it.each(Object.values(LOCALES))('is read back by parseNumber in $languageTag', async (locale) => {
    const numbers = await importWithLocale(locale);
    fc.assert(
      fc.property(createDoubleArbitrary(1, 1_000_000).map(Math.round), (cents) => {
        const text = numbers.formatInputNumber(cents / 100);
        const result = parseNumber(text, { min: 0, max: 10_000, message: 'Out of range.' });
        expect(result).toEqual({ isValid: true, value: cents / 100 });
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('device separators', () => {
  it.each([
    ['de-DE', '$1.234.567,50'],
    ['de-CH', '$1’234’567.50'],
    ['fr-FR', '$1\u202f234\u202f567,50'],
  ] as const)('formats a price in %s as %s', async (languageTag, expected) => {
    const numbers = await importWithLocale(LOCALES[languageTag]);
    expect(numbers.formatPrice(1234567.5)).toBe(expected);
  });

  it('uses the decimal comma in an extreme probability', async () => {
    const numbers = await importWithLocale(LOCALES['de-DE']);
    expect(numbers.formatProbability(0)).toBe('<0,1%');
  });

  it('uses US separators when the device reports none', async () => {
    const locale = { languageTag: 'en', decimalSeparator: null, digitGroupingSeparator: null };
    const numbers = await importWithLocale(locale);
    expect(numbers.formatPrice(1234.5)).toBe('$1,234.50');
  });
});
