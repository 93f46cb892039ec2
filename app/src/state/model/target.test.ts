import * as fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import { getLocales } from '../../../../dev/fakes/fake-localization';
import { DISTRIBUTION, distributionArbitrary, PROPERTY_OPTIONS } from '../../engine/test-support';
import { getTargetLimits, isTargetWithinLimits, listTargetPrices } from './target';

vi.mock('expo-localization', () => ({ getLocales }));

describe('listTargetPrices', () => {
  it('lists a level', () => {
    expect(listTargetPrices({ type: 'level', level: 105 })).toEqual([105]);
  });

  it('lists both ends of a range, low first', () => {
    expect(listTargetPrices({ type: 'range', range: { low: 95, high: 105 } })).toEqual([95, 105]);
  });
});

describe('getTargetLimits', () => {
  it('rounds the ±4σ prices of 79.5048 and 125.7786 inward', () => {
    expect(getTargetLimits('SPY', DISTRIBUTION)).toMatchObject({ min: 79.51, max: 125.77 });
  });

  it('names the horizon and the allowed prices', () => {
    expect(getTargetLimits('SPY', { ...DISTRIBUTION, days: 1 }).message).toBe(
      'For 1 day, use a price from $95.90 to $104.27.',
    );
  });

  it('adds that a commodity symbol is a fund', () => {
    expect(getTargetLimits('CORN', DISTRIBUTION).message).toBe(
      'For 30 days, use a price from $79.51 to $125.77. CORN is a fund, not the futures price.',
    );
  });

  it('never allows a price beyond 4σ', () => {
    fc.assert(
      fc.property(distributionArbitrary, (distribution) => {
        const { spot, volatility, days } = distribution;
        const maxRatio = Math.exp(4 * volatility * Math.sqrt(days / 365));
        const { min, max } = getTargetLimits('SPY', distribution);
        expect(Math.max(max / spot, spot / min)).toBeLessThanOrEqual(maxRatio * (1 + 1e-12));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never allows a price of zero', () => {
    const distribution = { ...DISTRIBUTION, spot: 0.1, volatility: 5 };
    expect(getTargetLimits('SPY', distribution).min).toBe(0.01);
  });
});

describe('isTargetWithinLimits', () => {
  const limits = { min: 80, max: 125, message: '' };

  it.each([
    [79.99, false],
    [80, true],
    [125, true],
    [125.01, false],
  ])('for the level %d is %s', (level, expected) => {
    expect(isTargetWithinLimits({ type: 'level', level }, limits)).toBe(expected);
  });

  it.each([
    [80, 125, true],
    [79, 100, false],
    [100, 126, false],
  ])('for the range %d to %d is %s', (low, high, expected) => {
    expect(isTargetWithinLimits({ type: 'range', range: { low, high } }, limits)).toBe(expected);
  });
});
