import { describe, expect, it } from 'vitest';

import { roundPremiums } from './premium-rounding';

describe('roundPremiums', () => {
  it('does not adjust a leg whose ratio would overshoot the net premium', () => {
    const legs = [
      { ratio: 2, premium: 1.004 },
      { ratio: 1, premium: 2.003 },
    ];
    expect(roundPremiums(legs)).toEqual([1, 2.01]);
  });

  it('moves no premium by a cent or more', () => {
    const legs = [
      { ratio: 1, premium: 0.0045 },
      { ratio: -1, premium: 1.004 },
      { ratio: -1, premium: 2.003 },
      { ratio: -1, premium: 3.003 },
    ];
    expect(roundPremiums(legs)).toEqual([0, 1.01, 2, 3]);
  });
});
