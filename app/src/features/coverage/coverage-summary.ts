import { NOMINAL_RATES, type CoverageCounts } from '../../engine/backtest/historical-coverage';
import { calculateWilsonInterval } from '../../engine/backtest/wilson-interval';

export const COVERAGE_ROWS = [
  { name: 'inside68', label: 'Inside 68%', subject: 'the 68% range' },
  { name: 'aboveLower', label: 'Above lower 90%', subject: 'the lower boundary' },
  { name: 'belowUpper', label: 'Below upper 90%', subject: 'the upper boundary' },
  { name: 'insideBoth', label: 'Inside both', subject: 'both boundaries together' },
] as const;

/** Names each rate whose whole 95% interval is below the model's. `windowCount` must be positive. */
export function summarizeCoverage(counts: CoverageCounts): string {
  const subjects = COVERAGE_ROWS.filter(
    ({ name }) =>
      calculateWilsonInterval(counts[`${name}Count`], counts.windowCount).high <
      NOMINAL_RATES[name],
  ).map(({ subject }) => subject);
  return subjects.length === 0
    ? 'No rate fell clearly short of the model’s.'
    : `The model was too confident about ${subjects.join(', ').replace(/, ([^,]+)$/, ' and $1')}.`;
}
