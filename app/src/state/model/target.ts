import {
  calculateBand,
  MAX_SIGMA_COUNT,
  type Distribution,
  type PriceRange,
} from '../../engine/probability/distribution';
import { formatCount, formatPrice } from '../../format/numbers';
import type { NumberLimits } from '../../format/parse-number';
import { isCommodity } from '../market-data/presets';

export type PriceTarget = { type: 'level'; level: number } | { type: 'range'; range: PriceRange };

export function listTargetPrices(target: PriceTarget): number[] {
  return target.type === 'level' ? [target.level] : [target.range.low, target.range.high];
}

/** The prices within ±4σ, rounded inward to the cent so that the stated limits are valid. */
export function getTargetLimits(symbol: string, distribution: Distribution): NumberLimits {
  const { low, high } = calculateBand(distribution, MAX_SIGMA_COUNT);
  const min = Math.ceil(low * 100) / 100;
  const max = Math.floor(high * 100) / 100;
  const fundNote = isCommodity(symbol) ? ` ${symbol} is a fund, not the futures price.` : '';
  const horizon = formatCount(distribution.days, 'day');
  return {
    min,
    max,
    message: `For ${horizon}, use a price from ${formatPrice(min)} to ${formatPrice(max)}.${fundNote}`,
  };
}

export function isTargetWithinLimits(target: PriceTarget, { min, max }: NumberLimits): boolean {
  return listTargetPrices(target).every((price) => price >= min && price <= max);
}
