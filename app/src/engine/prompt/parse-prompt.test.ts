import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { addDays } from '../calendar/dates';
import { parsePrompt } from './parse-prompt';

const TODAY = '2027-01-13';
const EMPTY_RESULT = {
  symbol: null,
  target: null,
  rangeLow: null,
  rangeHigh: null,
  days: null,
  movePct: null,
};

describe('parsePrompt', () => {
  it('reads a symbol, a range and a horizon from one sentence', () => {
    expect(parsePrompt('Does Amazon stay between $215 and $240 until Feb 5?', TODAY)).toEqual({
      ...EMPTY_RESULT,
      symbol: 'AMZN',
      rangeLow: 215,
      rangeHigh: 240,
      days: 23,
    });
  });

  it.each(['', 'tell me a joke', 'WHAT IS GOING ON', 'what are the odds it will rain', '?!'])(
    'reads nothing from "%s"',
    (text) => {
      expect(parsePrompt(text, TODAY)).toEqual(EMPTY_RESULT);
    },
  );
});

describe('symbol', () => {
  it.each([
    ['$f over 14', 'F'],
    ['odds on amd', 'AMD'],
    ['hims above 40', 'HIMS'],
    ['expected move for hood', 'HOOD'],
    ["Boeing's chances", 'BA'],
    ['AT&T below 25', 'T'],
    ['natural gas under 12', 'UNG'],
    ['gold miners at 90', 'GDX'],
    ['the S&P 500 at 600', 'SPY'],
    ['triple q at 520', 'QQQ'],
    ['t s l a at 400', 'TSLA'],
    ['brk-b above 500', 'BRK.B'],
    ['is ALL above 200', 'ALL'],
    ['will it be ON for NVDA', 'NVDA'],
    ['CAN GM GET TO 85', 'GM'],
    ['will target close above 100', 'TGT'],
    ['what does it cost if apple hits 260', 'AAPL'],
  ])('reads "%s" as %s', (text, expectedSymbol) => {
    expect(parsePrompt(text, TODAY).symbol).toBe(expectedSymbol);
  });

  it.each(['can it all go to 45 now', 'WILL IT GO ABOVE 300', 'price target 250', '600 by EOM'])(
    'finds none in "%s"',
    (text) => {
      expect(parsePrompt(text, TODAY).symbol).toBeNull();
    },
  );
});

describe('target', () => {
  it.each([
    ['AMZN<210', 210],
    ['pltr 180c 2/19', 180],
    ['nasdaq 100 at 520', 520],
    ['I own 200 shares of AMD, will it reach 180', 180],
    ['sell 5 spy 570 puts', 570],
    ['bought nvda at 150, is 200 possible', 200],
    ['tsla is 430 right now, odds of 400', 400],
    ['can meta go from 600 to 650', 650],
    ['qqq 530 calls for 4.20', 530],
    ['apple 250 at 4pm', 250],
    ['a 90% chance that spy holds 560', 560],
  ])('reads "%s" as %d', (text, expectedTarget) => {
    expect(parsePrompt(text, TODAY).target).toBe(expectedTarget);
  });

  it.each(['spy 30 delta put', 'the 1 sigma range on wheat', 'spy drops $20 by Friday'])(
    'finds none in "%s"',
    (text) => {
      expect(parsePrompt(text, TODAY).target).toBeNull();
    },
  );
});

describe('range', () => {
  it.each([
    ['iwm $220–$240', 220, 240],
    ['iwm from 220 to 240', 220, 240],
    ['spy 570/565 put spread', 565, 570],
    ['qqq > 500 and < 540', 500, 540],
    ['spy 600 ± 10', 590, 610],
    ['corn 17-19 30 days', 17, 19],
    ['between five ten and five forty', 510, 540],
  ])('reads "%s" as %d to %d', (text, rangeLow, rangeHigh) => {
    expect(parsePrompt(text, TODAY)).toMatchObject({ target: null, rangeLow, rangeHigh });
  });
});

describe('percent move', () => {
  it.each([
    ['AAPL +3%', 3],
    ['AAPL −4%', -4],
    ['a ten percent rally in copper', 10],
    ['microsoft loses more than 7.5 percent', -7.5],
    ['jpm finishes 3% lower', -3],
    ['corn slips half a percent', -0.5],
    ['spy at 550 drops 5%', -5],
  ])('reads "%s" as %d', (text, movePct) => {
    expect(parsePrompt(text, TODAY)).toMatchObject({ target: null, movePct });
  });

  it.each(['tsla moves 10%', 'spy up or down 5%', 'the 90% lower bound', 'up 10% to 200'])(
    'finds none in "%s"',
    (text) => {
      expect(parsePrompt(text, TODAY).movePct).toBeNull();
    },
  );
});

describe('arbitrary text', () => {
  const fragments = `spy $ % - / . , and to between above up point hundred thousand five fifty oh a
    half first third friday next feb may opex days weeks trading from of the by 0 1 13 29 31 2027
    999 99999999 1.5 k th`.split(/\s+/);
  const fragment = fc.tuple(fc.constantFrom(...fragments), fc.constantFrom(' ', ' ', ''));
  const text = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 500 }),
    fc.array(fragment, { maxLength: 20, size: 'max' }).map((parts) => parts.flat().join('')),
  );
  const today = fc.nat({ max: 1500 }).map((dayCount) => addDays(TODAY, dayCount));
  const options = { seed: 1, numRuns: 1000 };

  it('never throws', () => {
    const property = fc.property(text, today, (prompt, date) => {
      expect(() => parsePrompt(prompt, date)).not.toThrow();
    });
    fc.assert(property, options);
  });

  it('yields only finite, positive prices and day counts', () => {
    const property = fc.property(text, today, (prompt, date) => {
      const { target, rangeLow, rangeHigh, days } = parsePrompt(prompt, date);
      const values = [target, rangeLow, rangeHigh, days].filter((value) => value !== null);
      expect(values.filter((value) => !Number.isFinite(value) || value <= 0)).toEqual([]);
    });
    fc.assert(property, options);
  });
});
