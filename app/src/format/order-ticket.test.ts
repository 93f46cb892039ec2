import { assert, describe, expect, it, vi } from 'vitest';

import { getLocales } from '../../../dev/fakes/fake-localization';
import {
  buildCreditSpread,
  type CreditSpread,
  type CreditSpreadInput,
} from '../engine/options/credit-spread';
import { DISTRIBUTION } from '../engine/test-support';
import { formatOrderTicket } from './order-ticket';

vi.mock('expo-localization', () => ({ getLocales }));

function createSpread(overrides: Partial<CreditSpreadInput>): CreditSpread {
  const spread = buildCreditSpread({
    strategy: 'bullPut',
    distribution: DISTRIBUTION,
    today: '2027-01-13',
    width: 5,
    contracts: 1,
    strikeIncrementRule: 'auto',
    ...overrides,
  });
  assert(spread.status === 'viable');
  return spread;
}

describe('formatOrderTicket', () => {
  // Black-Scholes premiums: the 92 put is 0.154 and the 87 put is 0.011.
  it('sells the higher put of a bull put spread', () => {
    expect(formatOrderTicket('SPY', createSpread({}), false).split('\n')).toEqual([
      'SPY bull put spread',
      'Sell to open 1 SPY Feb 12, 2027 $92 put',
      'Buy to open 1 SPY Feb 12, 2027 $87 put',
      'Net credit $0.14 per share (theoretical)',
      'Max loss $486, breakeven $91.86',
    ]);
  });

  // Black-Scholes premiums: the 108 call is 0.284 and the 113 call is 0.043.
  it('sells the lower call of a bear call spread', () => {
    const spread = createSpread({ strategy: 'bearCall', contracts: 3 });
    expect(formatOrderTicket('SPY', spread, false).split('\n')).toEqual([
      'SPY bear call spread',
      'Sell to open 3 SPY Feb 12, 2027 $108 call',
      'Buy to open 3 SPY Feb 12, 2027 $113 call',
      'Net credit $0.24 per share (theoretical)',
      'Max loss $1,428, breakeven $108.24',
    ]);
  });

  it("names a broker's credit as a quote", () => {
    expect(formatOrderTicket('SPY', createSpread({ brokerCredit: 0.35 }), true)).toContain(
      'Net credit $0.35 per share (broker quote)',
    );
  });

  it('keeps the cents of a fractional strike', () => {
    expect(formatOrderTicket('SPY', createSpread({ width: 2.5 }), false)).toContain('$89.50 put');
  });
});
