import { assertPositive, getElement } from '../preconditions';

export interface DailyClose {
  date: string;
  close: number;
}

export type RiskStatus = 'calm' | 'normal' | 'elevated';

export const HV30_CLOSE_COUNT = 31;
export const TRADING_DAYS_PER_YEAR = 252;

const HV30_RETURN_COUNT = HV30_CLOSE_COUNT - 1;
const MIN_NORMAL_HV30 = 0.2;
const MAX_NORMAL_HV30 = 0.4;
/** Equal returns leave a floating-point residue far below this, which is reported as 0. */
const MIN_VOLATILITY = 1e-9;

function calculateLogReturns(closes: readonly number[]): number[] {
  closes.forEach((close) => assertPositive('close', close));
  return closes.slice(1).map((close, index) => Math.log(close / getElement(closes, index)));
}

/** The sample standard deviation of daily log returns, annualized. */
function calculateVolatility(logReturns: readonly number[]): number {
  let sum = 0;
  for (const logReturn of logReturns) sum += logReturn;
  const mean = sum / logReturns.length;

  let squaredDeviationSum = 0;
  for (const logReturn of logReturns) {
    const deviation = logReturn - mean;
    squaredDeviationSum += deviation * deviation;
  }
  const variance = squaredDeviationSum / (logReturns.length - 1);
  const volatility = Math.sqrt(variance * TRADING_DAYS_PER_YEAR);
  return volatility < MIN_VOLATILITY ? 0 : volatility;
}

/** HV30 of the last 31 closes (oldest first), as a fraction. Throws with fewer closes. */
export function calculateHv30(closes: readonly number[]): number {
  if (closes.length < HV30_CLOSE_COUNT) {
    throw new RangeError(
      `closes.length must be at least ${HV30_CLOSE_COUNT}, received ${closes.length}`,
    );
  }
  return calculateVolatility(calculateLogReturns(closes.slice(-HV30_CLOSE_COUNT)));
}

/** HV30 as of each close from the 31st on. */
export function calculateRollingHv30(closes: readonly number[]): number[] {
  const logReturns = calculateLogReturns(closes);
  const series: number[] = [];
  for (let end = HV30_RETURN_COUNT; end <= logReturns.length; end++) {
    series.push(calculateVolatility(logReturns.slice(end - HV30_RETURN_COUNT, end)));
  }
  return series;
}

/** The volatility of the last 252 returns, or null with fewer than 253 closes. */
export function calculateOneYearVolatility(closes: readonly number[]): number | null {
  const closeCount = TRADING_DAYS_PER_YEAR + 1;
  if (closes.length < closeCount) return null;
  return calculateVolatility(calculateLogReturns(closes.slice(-closeCount)));
}

export function getRiskStatus(hv30: number): RiskStatus {
  if (!(hv30 >= 0)) throw new RangeError(`hv30 must not be negative, received ${hv30}`);
  // HV30 is displayed with four decimals, and the status must agree with that figure.
  const roundedHv30 = Number(hv30.toFixed(4));
  if (roundedHv30 < MIN_NORMAL_HV30) return 'calm';
  return roundedHv30 > MAX_NORMAL_HV30 ? 'elevated' : 'normal';
}
