import { describe, expect, it } from 'vitest';

import type { DailyClose } from '../probability/volatility';
import {
  calculateHeldProbability,
  calculateSetupOutcome,
  getSetupPosition,
  getSetupSettleDate,
  type SetupTerms,
} from './setup-outcome';

// Expected probabilities are from SciPy.

const PLAIN: SetupTerms = {
  savedOn: '2027-01-13',
  spot: 100,
  volatility: 0.2,
  riskFreeRate: 0.045,
  horizonDays: 30,
  expirationDate: '2027-02-12',
  rangeLow: null,
  rangeHigh: null,
  strategy: 'none',
  shortStrike: null,
  longStrike: null,
  contracts: 2,
  estCredit: null,
  lastClose: 99,
  lastCloseDate: '2027-01-12',
};

const SETUPS = {
  plain: PLAIN,
  range: { ...PLAIN, rangeLow: 95, rangeHigh: 105 },
  bullPut: { ...PLAIN, strategy: 'bullPut', shortStrike: 92, longStrike: 87, estCredit: 0.14 },
  bearCall: { ...PLAIN, strategy: 'bearCall', shortStrike: 108, longStrike: 113, estCredit: 0.24 },
  call: { ...PLAIN, strategy: 'call', longStrike: 100, estCredit: -2.47 },
  put: { ...PLAIN, strategy: 'put', longStrike: 100, estCredit: -2.1 },
} satisfies Record<string, SetupTerms>;

function createHistory(settlePrice: number): DailyClose[] {
  return [
    { date: '2027-01-12', close: 99 },
    { date: '2027-02-11', close: 50 },
    { date: '2027-02-12', close: settlePrice },
    { date: '2027-02-16', close: 200 },
  ];
}

describe('getSetupSettleDate', () => {
  it.each(['bullPut', 'call'] as const)('is the expiration date of a %s', (name) => {
    expect(getSetupSettleDate({ ...SETUPS[name], horizonDays: 28 })).toBe('2027-02-12');
  });

  it('is the horizon of a setup without a position', () => {
    expect(getSetupSettleDate({ ...PLAIN, horizonDays: 28 })).toBe('2027-02-10');
  });

  it('is the next trading day when the horizon contains none', () => {
    expect(getSetupSettleDate({ ...PLAIN, savedOn: '2027-01-15', horizonDays: 1 })).toBe(
      '2027-01-19',
    );
  });
});

describe('calculateHeldProbability', () => {
  it.each([
    ['plain', 0.79971],
    ['range', 0.616408],
    ['bullPut', 0.931894],
    ['bearCall', 0.904291],
    ['call', 0.348377],
    ['put', 0.342377],
  ] as const)('of the %s setup is %f', (name, expected) => {
    expect(calculateHeldProbability(SETUPS[name])).toBeCloseTo(expected, 5);
  });

  it('uses the days to expiration for a spread', () => {
    const setup = {
      ...SETUPS.bullPut,
      horizonDays: 1,
      savedOn: '2027-01-11',
      expirationDate: '2027-01-15',
      shortStrike: 98,
    };
    expect(calculateHeldProbability(setup)).toBeCloseTo(0.835967, 5);
  });
});

describe('calculateSetupOutcome', () => {
  it.each([
    ['plain', 92.92, true, null],
    ['plain', 92.91, false, null],
    ['plain', 107.63, false, null],
    ['range', 105, true, null],
    ['range', 105.01, false, null],
    ['bullPut', 92, true, 28],
    ['bullPut', 91.9, false, 8],
    ['bullPut', 80, false, -972],
    ['bearCall', 108, true, 48],
    ['bearCall', 110, false, -352],
    ['call', 102.47, false, 0],
    ['call', 105, true, 506],
    ['put', 95, true, 580],
    ['put', 101, false, -420],
  ] as const)('scores the %s setup at %f', (name, settlePrice, held, profit) => {
    expect(calculateSetupOutcome(SETUPS[name], createHistory(settlePrice))).toEqual({
      settleDate: '2027-02-12',
      settlePrice,
      held,
      profit,
    });
  });

  it.each([5, 0.1])('corrects for a split with a ratio of %f', (ratio) => {
    const closes = createHistory(95).map(({ date, close }) => ({ date, close: close / ratio }));
    expect(calculateSetupOutcome(SETUPS.bullPut, closes)).toMatchObject({
      settlePrice: 95,
      held: true,
      profit: 28,
    });
  });

  it("settles a weekend horizon at Friday's close", () => {
    const closes = createHistory(101).slice(0, 3);
    expect(calculateSetupOutcome({ ...PLAIN, horizonDays: 32 }, closes)).toMatchObject({
      settleDate: '2027-02-12',
      settlePrice: 101,
    });
  });

  it('is null while the history ends before the settle date', () => {
    expect(calculateSetupOutcome(PLAIN, createHistory(100).slice(0, 2))).toBeNull();
  });

  it('is null when the history lacks the close that detects a split', () => {
    expect(calculateSetupOutcome(PLAIN, createHistory(100).slice(1))).toBeNull();
  });

  it('is null when the symbol has no close after the save date within the horizon', () => {
    const closes = [
      { date: '2027-01-12', close: 99 },
      { date: '2027-01-13', close: 100 },
      { date: '2027-03-01', close: 40 },
    ];
    expect(calculateSetupOutcome(PLAIN, closes)).toBeNull();
  });
});

describe('getSetupPosition', () => {
  it('rejects a spread without a short strike', () => {
    expect(() => getSetupPosition({ ...SETUPS.bullPut, shortStrike: null })).toThrow(
      'shortStrike is required for strategy "bullPut"',
    );
  });
});
