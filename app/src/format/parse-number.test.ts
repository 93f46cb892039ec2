import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { PROPERTY_OPTIONS } from '../engine/test-support';
import { parseNumber, type NumberLimits } from './parse-number';

const message = 'Enter a valid number.';
const WIDE_LIMITS: NumberLimits = { min: -1e9, max: 1e9, message };
const RATE_LIMITS: NumberLimits = { min: 0, max: 10, message };
const CONTRACT_LIMITS: NumberLimits = { min: 1, max: 100, isInteger: true, message };
const REFUSAL = { isValid: false, message };

describe.each<[string, [text: string, value: number][]]>([
  [
    'a decimal point',
    [
      ['17', 17],
      ['17.5', 17.5],
      ['.35', 0.35],
      ['17.', 17],
      ['007', 7],
      ['0.125', 0.125],
    ],
  ],
  [
    'a decimal comma',
    [
      ['17,5', 17.5],
      [',35', 0.35],
      ['17,', 17],
      ['0,125', 0.125],
      ['1250,125', 1250.125],
    ],
  ],
  [
    'grouping',
    [
      ['1,250.50', 1250.5],
      ['1.250,50', 1250.5],
      ['1,250,000', 1250000],
      ['1.250.000', 1250000],
      ['1 250,50', 1250.5],
      ['1\u00a0250', 1250],
      ['1\u202f250\u202f000', 1250000],
      ["1'250.50", 1250.5],
      ['1’250', 1250],
    ],
  ],
  [
    'a unit',
    [
      ['$17.50', 17.5],
      ['$ 17.50', 17.5],
      ['17,50 $', 17.5],
      ['USD 17.50', 17.5],
      ['17.50usd', 17.5],
      ['4.5%', 4.5],
      ['4,5 %', 4.5],
    ],
  ],
  [
    'surrounding whitespace',
    [
      ['  17.5 ', 17.5],
      ['\t17.5\n', 17.5],
      ['\u00a017.5\u00a0', 17.5],
    ],
  ],
  [
    'a sign',
    [
      ['+3', 3],
      ['-3', -3],
      ['−3', -3],
      ['–3', -3],
      ['-$3.50', -3.5],
      ['$-3.50', -3.5],
    ],
  ],
  [
    'the digits of another keypad',
    [
      ['＄１７．５', 17.5],
      ['١٧٫٥', 17.5],
      ['۱۷٫۵', 17.5],
    ],
  ],
])('a number with %s', (_form, cases) => {
  it.each(cases)('reads %j as %d', (text, value) => {
    expect(parseNumber(text, WIDE_LIMITS)).toEqual({ isValid: true, value });
  });
});

describe('a number formatted by Intl', () => {
  it.each(['en-US', 'de-DE', 'de-CH', 'fr-FR', 'pt-BR'])('is read in %s', (languageTag) => {
    const intlFormat = new Intl.NumberFormat(languageTag, { minimumFractionDigits: 2 });
    fc.assert(
      fc.property(fc.nat(), (cents) => {
        const result = parseNumber(intlFormat.format(cents / 100), WIDE_LIMITS);
        expect(result).toEqual({ isValid: true, value: cents / 100 });
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('text that is not one number', () => {
  it.each(['', ' ', '.', '-', '$', 'n/a', 'NaN', 'Infinity'])(
    'refuses %j, which has no digit',
    (text) => {
      expect(parseNumber(text, WIDE_LIMITS)).toEqual(REFUSAL);
    },
  );

  it.each(['1e3', '0x10', '17k', '€17', '(17)', '17-18', '1/2', '1½', '--3'])(
    'refuses the notation of %j',
    (text) => {
      expect(parseNumber(text, WIDE_LIMITS)).toEqual(REFUSAL);
    },
  );

  it.each(['1.2.3', '1,2,3', '17..5', '12,34.5'])('refuses the separators of %j', (text) => {
    expect(parseNumber(text, WIDE_LIMITS)).toEqual(REFUSAL);
  });

  it.each(['17 5', '17 50', '17$50', '4%5', "4'5"])('does not join the digits of %j', (text) => {
    expect(parseNumber(text, WIDE_LIMITS)).toEqual(REFUSAL);
  });
});

describe('one separator before three digits', () => {
  it.each(['1,250', '1.250'])('names %j as ambiguous when both values are allowed', (text) => {
    expect(parseNumber(text, WIDE_LIMITS)).toEqual({
      isValid: false,
      message: expect.stringContaining(`“${text}” can be read two ways`),
    });
  });

  it.each(['1,250', '1.250'])('reads %j as thousands when only that is allowed', (text) => {
    const limits = { min: 1000, max: 1500, message };
    expect(parseNumber(text, limits)).toEqual({ isValid: true, value: 1250 });
  });

  it.each(['4,125', '4.125'])('reads %j as decimals when only that is allowed', (text) => {
    expect(parseNumber(text, RATE_LIMITS)).toEqual({ isValid: true, value: 4.125 });
  });

  it.each(['1,000', '1.000'])('does not read %j contracts as 1', (text) => {
    expect(parseNumber(text, CONTRACT_LIMITS).isValid).toBe(false);
  });
});

describe('limits', () => {
  it.each([0, 10])('includes the limit %d', (value) => {
    expect(parseNumber(String(value), RATE_LIMITS)).toEqual({ isValid: true, value });
  });

  it.each(['-0.01', '10.01'])("refuses %s with the field's message", (text) => {
    expect(parseNumber(text, RATE_LIMITS)).toEqual(REFUSAL);
  });

  it('refuses a fraction in an integer field', () => {
    expect(parseNumber('2.5', CONTRACT_LIMITS)).toEqual(REFUSAL);
  });

  it('accepts a zero fraction in an integer field', () => {
    expect(parseNumber('12.0', CONTRACT_LIMITS)).toEqual({ isValid: true, value: 12 });
  });
});
