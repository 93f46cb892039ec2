import * as fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import { getLocales, LOCALES, setDeviceLocale } from '../../../dev/fakes/fake-localization';
import type { Distribution } from '../engine/probability/distribution';
import { DISTRIBUTION, distributionArbitrary, PROPERTY_OPTIONS } from '../engine/test-support';
import { createBriefing, type Briefing, type BriefingInput } from './briefing';

vi.mock('expo-localization', () => ({ getLocales }));

const INPUT: BriefingInput = {
  symbol: 'CORN',
  name: 'Corn fund',
  distribution: DISTRIBUTION,
  isStale: false,
};

function createBriefingWith(overrides: Partial<Distribution>): Briefing {
  return createBriefing({ ...INPUT, distribution: { ...DISTRIBUTION, ...overrides } });
}

describe('the transcript', () => {
  it('states the price, HV30, risk status, 1σ range, boundaries and disclaimer', () => {
    expect(createBriefing(INPUT).transcript).toEqual([
      'Corn fund (CORN) last traded at $100.00.',
      'Volatility over the last 30 trading days is 20.0%, so the risk status is normal.',
      'Over the next 30 days, the model gives a 68% chance of settling between $94.43 and $105.90.',
      'The 90% boundaries are $92.92 and $107.62. In the model, both hold together 80% of the time.',
      'This is education, not advice.',
    ]);
  });

  it('shows only the symbol when there is no name', () => {
    const { transcript } = createBriefing({ ...INPUT, symbol: 'IWM', name: null });
    expect(transcript[0]).toBe('IWM last traded at $100.00.');
  });
});

describe('the speech text', () => {
  it('says amounts and rates in words', () => {
    expect(createBriefing(INPUT).speechText).toBe(
      [
        'Corn fund last traded at 100 dollars.',
        'Volatility over the last 30 trading days is 20 percent, so the risk status is normal.',
        'Over the next 30 days, the model gives a 68 percent chance of settling between 94 dollars 43 cents and 105 dollars 90 cents.',
        'The 90 percent boundaries are 92 dollars 92 cents and 107 dollars 62 cents.',
        'In the model, both hold together 80 percent of the time.',
        'This is education, not advice.',
      ].join(' '),
    );
  });

  it.each([
    [1, '1 dollar'],
    [1.01, '1 dollar 1 cent'],
    [0.45, '45 cents'],
    [21.05, '21 dollars 5 cents'],
    [19.999, '20 dollars'],
    [1250.5, '1250 dollars 50 cents'],
  ])('says the price %d as %s', (spot, expected) => {
    expect(createBriefingWith({ spot }).speechText).toContain(`last traded at ${expected}.`);
  });

  it.each([17.505, 21.345])("says the transcript's cents for the sub-penny price %d", (spot) => {
    const { transcript, speechText } = createBriefingWith({ spot });
    const [, dollars, cents] = /\$(\d+)\.(\d+)/.exec(transcript.join(' ')) ?? [];
    expect(speechText).toContain(`last traded at ${dollars} dollars ${cents} cents.`);
  });

  it.each([
    ['SPY', 'S&P 500 ETF', 'S and P 500 E T F'],
    ['QQQ', 'Nasdaq-100 ETF', 'Nasdaq 100 E T F'],
    ['NVDA', 'Nvidia', 'Nvidia'],
    ['IWM', null, 'I W M'],
    ['BRK.B', null, 'B R K class B'],
  ])('says %s, named %s, as %s', (symbol, name, expected) => {
    const [subject] = createBriefing({ ...INPUT, symbol, name }).speechText.split(' last traded');
    expect(subject).toBe(expected);
  });

  it.each([
    [0.160657, '16.1 percent, so the risk status is calm'],
    [0.4, '40 percent, so the risk status is normal'],
    [0.55, '55 percent, so the risk status is elevated'],
  ])('says the volatility %d as %s', (volatility, expected) => {
    expect(createBriefingWith({ volatility }).speechText).toContain(expected);
  });

  it('says "the next day" for a horizon of 1', () => {
    expect(createBriefingWith({ days: 1 }).speechText).toContain('Over the next day,');
  });

  it('warns of a stale price right after saying it', () => {
    expect(createBriefing({ ...INPUT, isStale: true }).speechText).toContain(
      '100 dollars. That price may be out of date.',
    );
  });

  it('holds only letters, digits and sentence punctuation', () => {
    fc.assert(
      fc.property(distributionArbitrary, (distribution) => {
        expect(createBriefingWith(distribution).speechText).toMatch(/^[A-Za-z\d ,.]+$/);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps the decimal point on a device with a decimal comma', async () => {
    setDeviceLocale(LOCALES['de-DE']);
    vi.resetModules();
    const germanModule = await import('./briefing');
    const distribution = { ...DISTRIBUTION, volatility: 0.182 };

    expect(germanModule.createBriefing({ ...INPUT, distribution })).toEqual({
      transcript: expect.arrayContaining([expect.stringContaining('18,2%')]),
      speechText: expect.stringContaining('18.2 percent'),
    });
  });
});
