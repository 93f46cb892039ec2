import { SOYB_CLOSES } from '../fixtures/soyb';
import { FIXTURE_SYMBOLS } from '../fixtures/symbols';
import type { ClosesSource } from './closes-source';
import { generateCloses, type PriceProfile } from './price-process';
import { assignSessionDates } from './sessions';

// prettier-ignore
const PROFILES: Record<string, PriceProfile> = {
  CORN:    { seed: 22, lastClose: 18.72,  hv30: 0.243, longRunVolatility: 0.21, annualLogReturn: 0 },
  WEAT:    { seed: 3,  lastClose: 22.61,  hv30: 0.318, longRunVolatility: 0.27, annualLogReturn: -0.04 },
  CPER:    { seed: 4,  lastClose: 33.08,  hv30: 0.426, longRunVolatility: 0.29, annualLogReturn: 0.07 },
  SPY:     { seed: 5,  lastClose: 551.24, hv30: 0.181, longRunVolatility: 0.16, annualLogReturn: 0.09 },
  QQQ:     { seed: 6,  lastClose: 486.37, hv30: 0.227, longRunVolatility: 0.21, annualLogReturn: 0.14 },
  NVDA:    { seed: 7,  lastClose: 184.92, hv30: 0.468, longRunVolatility: 0.45, annualLogReturn: 0.35 },
  AAPL:    { seed: 8,  lastClose: 241.56, hv30: 0.254, longRunVolatility: 0.26, annualLogReturn: 0.2 },
  TSLA:    { seed: 24, lastClose: 338.19, hv30: 0.583, longRunVolatility: 0.54, annualLogReturn: 0.28 },
  MSFT:    { seed: 10, lastClose: 447.83, hv30: 0.236, longRunVolatility: 0.24, annualLogReturn: 0.19 },
  'BRK.B': { seed: 11, lastClose: 472.45, hv30: 0.164, longRunVolatility: 0.17, annualLogReturn: 0.1 },
  [FIXTURE_SYMBOLS.lowPrice]:
           { seed: 12, lastClose: 4.07,   hv30: 0.62,  longRunVolatility: 0.55, annualLogReturn: -0.1 },
  [FIXTURE_SYMBOLS.highPrice]:
           { seed: 13, lastClose: 4012.5, hv30: 0.29,  longRunVolatility: 0.28, annualLogReturn: 0.11 },
  [FIXTURE_SYMBOLS.lowVolatility]:
           { seed: 14, lastClose: 64.3,   hv30: 0.09,  longRunVolatility: 0.3,  annualLogReturn: 0.05 },
};

const SOYB_EARLIER_CLOSES = generateCloses({
  seed: 1,
  lastClose: SOYB_CLOSES[0]!,
  hv30: 0.13,
  longRunVolatility: 0.125,
  annualLogReturn: 0.01,
}).slice(0, -1);

// Not rounded to cents, which would move HV30 away from 20%.
const HUNDRED_CLOSES = generateCloses({
  seed: 15,
  lastClose: 100,
  hv30: 0.2,
  longRunVolatility: 0.19,
  annualLogReturn: 0.06,
});

function roundToCents(closes: number[]): number[] {
  return closes.map((close) => Math.round(close * 100) / 100);
}

const CLOSES_BY_SYMBOL = new Map<string, number[]>([
  ...Object.entries(PROFILES).map(
    ([symbol, profile]) => [symbol, roundToCents(generateCloses(profile))] as const,
  ),
  [FIXTURE_SYMBOLS.fixedCloses, [...roundToCents(SOYB_EARLIER_CLOSES), ...SOYB_CLOSES]],
  [FIXTURE_SYMBOLS.hundred, HUNDRED_CLOSES],
  [FIXTURE_SYMBOLS.shortHistory, roundToCents(HUNDRED_CLOSES.slice(-30))],
  [FIXTURE_SYMBOLS.flat, Array<number>(300).fill(20)],
]);

/** The prices are the same on every day; only their dates follow `today`. */
export const getSyntheticCloses: ClosesSource = (symbol, today) =>
  assignSessionDates(CLOSES_BY_SYMBOL.get(symbol) ?? [], today);
