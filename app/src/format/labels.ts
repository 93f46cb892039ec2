import { formatVolatility } from './numbers';

export type VolatilitySource = 'hv30' | 'oneYear' | 'implied';

export const ADVICE_DISCLAIMER = 'Educational, not advice';

const VOLATILITY_SOURCE_LABELS: Record<VolatilitySource, string> = {
  hv30: 'HV30',
  oneYear: '1-year vol',
  implied: 'Your IV',
};

/** "HV30 18.20%" */
export function formatNamedVolatility(source: VolatilitySource, volatility: number): string {
  return `${VOLATILITY_SOURCE_LABELS[source]} ${formatVolatility(volatility)}`;
}
