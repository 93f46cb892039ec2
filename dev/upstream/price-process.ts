import { cumsum, deviation, mean, sum } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';

export interface PriceProfile {
  seed: number;
  lastClose: number;
  /** Annualized volatility of the last 30 returns. */
  hv30: number;
  /** Annualized volatility that the earlier returns revert to. */
  longRunVolatility: number;
  annualLogReturn: number;
}

const TRADING_DAYS_PER_YEAR = 252;
const RETURN_COUNT = 2560;
const HV30_RETURN_COUNT = 30;

const GARCH_ALPHA = 0.08;
const GARCH_BETA = 0.88;
const JUMP_PROBABILITY = 0.01;
const JUMP_MULTIPLIER = 3;

/** GARCH(1,1) log returns with occasional jumps, so that volatility clusters. */
function generateReturns({ seed, longRunVolatility }: PriceProfile): number[] {
  const getUniform = randomLcg(seed);
  const getNormal = randomNormal.source(getUniform)();
  const longRunVariance = longRunVolatility ** 2 / TRADING_DAYS_PER_YEAR;
  let variance = longRunVariance;

  return Array.from({ length: RETURN_COUNT }, () => {
    const multiplier = getUniform() < JUMP_PROBABILITY ? JUMP_MULTIPLIER : 1;
    const logReturn = Math.sqrt(variance) * getNormal() * multiplier;
    variance =
      (1 - GARCH_ALPHA - GARCH_BETA) * longRunVariance +
      GARCH_ALPHA * logReturn ** 2 +
      GARCH_BETA * variance;
    return logReturn;
  });
}

function setAnnualMean(returns: number[], annualLogReturn: number): number[] {
  const shift = annualLogReturn / TRADING_DAYS_PER_YEAR - mean(returns)!;
  return returns.map((logReturn) => logReturn + shift);
}

function setAnnualVolatility(returns: number[], volatility: number): number[] {
  const scale = volatility / (deviation(returns)! * Math.sqrt(TRADING_DAYS_PER_YEAR));
  return returns.map((logReturn) => logReturn * scale);
}

/** Just over ten years of unrounded closes, oldest first, with the profile's lastClose and hv30. */
export function generateCloses(profile: PriceProfile): number[] {
  const rawReturns = generateReturns(profile);
  const returns = [
    ...setAnnualMean(rawReturns.slice(0, -HV30_RETURN_COUNT), profile.annualLogReturn),
    ...setAnnualVolatility(rawReturns.slice(-HV30_RETURN_COUNT), profile.hv30),
  ];
  const totalReturn = sum(returns);
  const earlierCloses = Array.from(
    cumsum([0, ...returns.slice(0, -1)]),
    (cumulativeReturn) => profile.lastClose * Math.exp(cumulativeReturn - totalReturn),
  );
  return [...earlierCloses, profile.lastClose];
}
