import { assertInteger } from '../preconditions';

export interface ConfidenceInterval {
  low: number;
  high: number;
}

/** The 97.5th percentile of the standard normal distribution. */
const Z_95 = 1.959963984540054;

/** The 95% Wilson score interval of a proportion. trialCount must be at least 1. */
export function calculateWilsonInterval(
  successCount: number,
  trialCount: number,
): ConfidenceInterval {
  assertInteger('trialCount', trialCount, 1);
  assertInteger('successCount', successCount, 0, trialCount);
  const zSquared = Z_95 * Z_95;
  const countVariance = (successCount * (trialCount - successCount)) / trialCount;
  const center = (successCount + zSquared / 2) / (trialCount + zSquared);
  const margin = (Z_95 * Math.sqrt(countVariance + zSquared / 4)) / (trialCount + zSquared);
  return { low: Math.max(0, center - margin), high: Math.min(1, center + margin) };
}
