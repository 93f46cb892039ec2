import { useAtomValue } from 'jotai';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Banner } from '../../components/feedback/Banner';
import { MIN_WINDOW_COUNT, type CoverageCounts } from '../../engine/backtest/historical-coverage';
import { useCoverage } from '../../features/coverage/use-coverage';
import { useModel } from '../../features/model/model-context';
import { formatPercent, formatRatio } from '../../format/numbers';
import { useVolatilityContext } from './use-volatility-context';

function describeQuietStarts(
  { windowCount, insideBothCount }: CoverageCounts,
  days: number,
): string {
  if (windowCount === 0) return `No past ${days}-day window started this quiet.`;
  const record = `After starts this quiet, both 90% boundaries held in ${formatRatio(insideBothCount, windowCount)} past ${days}-day windows`;
  if (windowCount < MIN_WINDOW_COUNT) return `${record}, too few to judge.`;
  return `${record} (${formatPercent(insideBothCount / windowCount, 0)}; the model says 80%).`;
}

/** Warns when HV30 is in the lowest fifth of its year, where the model fails most often. */
export function QuietMarketBanner(): ReactElement | null {
  const { context } = useVolatilityContext(useModel().symbol);
  return context?.isQuiet ? <QuietStartsBanner /> : null;
}

function QuietStartsBanner(): ReactElement | null {
  const { symbol, horizonDaysAtom } = useModel();
  const { coverage, days } = useCoverage(symbol, useAtomValue(horizonDaysAtom));
  if (!coverage) return null;
  return (
    <Banner
      icon={TriangleAlert}
      tone="warning"
      title="Unusually quiet."
      message={`HV30 is in the lowest fifth of its year, so this range may be too narrow. ${describeQuietStarts(coverage.quietStarts, days)}`}
    />
  );
}
