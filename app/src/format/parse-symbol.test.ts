import { describe, expect, it } from 'vitest';

import { parseSymbol } from './parse-symbol';

describe('parseSymbol', () => {
  it.each(['SPY', 'spy', ' Spy\n', '$spy', ' $ SPY', 'ＳＰＹ', 'spy\u00a0'])(
    'reads %j as SPY',
    (text) => {
      expect(parseSymbol(text)).toEqual({ isValid: true, value: 'SPY' });
    },
  );

  it.each(['brk.b', 'BRK-B', 'BRK/B', 'brk–b'])('reads the share class of %j', (text) => {
    expect(parseSymbol(text)).toEqual({ isValid: true, value: 'BRK.B' });
  });

  it.each(['F', 'ABCDEFGHIJ'])('accepts the length of %s', (symbol) => {
    expect(parseSymbol(symbol)).toEqual({ isValid: true, value: symbol });
  });

  it('does not count the dollar sign or spaces toward the length', () => {
    expect(parseSymbol(' $ABCDEFGHIJ ')).toEqual({ isValid: true, value: 'ABCDEFGHIJ' });
  });

  it('names the limit for 11 characters', () => {
    expect(parseSymbol('ABCDEFGHIJK')).toEqual({
      isValid: false,
      message: 'A symbol has at most 10 characters.',
    });
  });

  it.each([
    '',
    ' ',
    '$',
    '600',
    'SPY QQQ',
    'SPY,QQQ',
    '^GSPC',
    'ZC=F',
    '/ES',
    'BRK.',
    'A.B.C',
    '🌽',
  ])('gives an example in place of %j', (text) => {
    expect(parseSymbol(text)).toEqual({
      isValid: false,
      message: 'Enter a ticker symbol, such as CORN or BRK.B.',
    });
  });
});
