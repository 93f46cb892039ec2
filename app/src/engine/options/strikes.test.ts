import { describe, expect, it } from 'vitest';

import {
  getDefaultWidth,
  getStrikeIncrement,
  isOnStrikeGrid,
  roundDownToStrike,
  roundToNearestStrike,
  roundUpToStrike,
} from './strikes';

describe('getStrikeIncrement', () => {
  it.each([
    [24.99, 0.5],
    [25, 1],
    [200, 1],
    [200.01, 5],
  ])('for spot %f is %f under the auto rule', (spot, expected) => {
    expect(getStrikeIncrement(spot, 'auto')).toBe(expected);
  });

  it('uses a fixed rule at any spot', () => {
    expect(getStrikeIncrement(550, 2.5)).toBe(2.5);
  });
});

describe('getDefaultWidth', () => {
  it.each([
    [24.99, 1],
    [25, 5],
  ])('for spot %f is %f', (spot, expected) => {
    expect(getDefaultWidth(spot)).toBe(expected);
  });
});

describe('strike rounding', () => {
  it('rounds down', () => {
    expect(roundDownToStrike(94.9, 2.5)).toBe(92.5);
  });

  it('rounds up', () => {
    expect(roundUpToStrike(107.1, 0.5)).toBe(107.5);
  });

  it('does not round floating-point error down by a whole increment', () => {
    expect(roundDownToStrike(1.15 * 100, 5)).toBe(115);
  });

  it('does not round floating-point error up by a whole increment', () => {
    expect(roundUpToStrike(1.1 * 100, 5)).toBe(110);
  });

  it.each([
    [552.18, 550],
    [552.5, 555],
    [1.2, 5],
  ])('rounds %f to the nearest positive strike, %f', (price, expected) => {
    expect(roundToNearestStrike(price, 5)).toBe(expected);
  });
});

describe('isOnStrikeGrid', () => {
  it.each([
    [510, true],
    [512.5, false],
  ])('for %f with an increment of 5 is %s', (price, expected) => {
    expect(isOnStrikeGrid(price, 5)).toBe(expected);
  });
});
