import { describe, expect, it } from 'vitest';

import { calculateWilsonInterval } from './wilson-interval';

// Expected values are from scipy.stats.binomtest.
describe('calculateWilsonInterval', () => {
  it.each([
    [110, 118, 0.871904645, 0.965248825],
    [5, 10, 0.236593091, 0.763406909],
    [0, 20, 0, 0.161125158],
    [20, 20, 0.838874842, 1],
  ])('bounds %i successes in %i trials', (successCount, trialCount, low, high) => {
    expect(calculateWilsonInterval(successCount, trialCount)).toEqual({
      low: expect.closeTo(low, 8),
      high: expect.closeTo(high, 8),
    });
  });

  it('rejects 0 trials', () => {
    expect(() => calculateWilsonInterval(0, 0)).toThrow('trialCount');
  });

  it('rejects more successes than trials', () => {
    expect(() => calculateWilsonInterval(21, 20)).toThrow('successCount');
  });
});
