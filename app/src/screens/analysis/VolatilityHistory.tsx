import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { Sparkline } from '../../components/charts/Sparkline';
import { StatRow } from '../../components/display/StatRow';
import { Text } from '../../components/display/Text';
import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { Row } from '../../components/layout/Row';
import type { VolatilityContext } from '../../engine/probability/volatility-context';
import { GLOSSARY } from '../../features/glossary/glossary';
import { useModel } from '../../features/model/model-context';
import { formatPercent, formatVolatility } from '../../format/numbers';
import { useVolatilityContext } from './use-volatility-context';

const CHART_HEIGHT = 88;

/** What HV30 means, and where today's value lies within the last year. */
export function VolatilityHistory(): ReactElement {
  const { history, failure, context } = useVolatilityContext(useModel().symbol);
  return (
    <>
      <Text variant="detail" color="muted">
        {GLOSSARY.hv30.explanation}
      </Text>
      {context && <YearOfHv30 context={context} />}
      {history && !context && (
        <Text variant="detail">This symbol has less than a year of HV30.</Text>
      )}
      {!history && failure && <Text variant="detail">The past year could not be loaded.</Text>}
      {!history && !failure && (
        <Skeleton>
          <SkeletonBlock height={2 * CHART_HEIGHT} />
        </Skeleton>
      )}
    </>
  );
}

function YearOfHv30({ context }: { context: VolatilityContext }): ReactElement {
  const hv30 = useAtomValue(useModel().hv30Atom);
  const values = context.series.map((point) => point.hv30);
  return (
    <>
      <StatRow
        stats={[
          { label: 'HV30 today', value: formatVolatility(hv30), color: 'accent' },
          { label: 'Year low', value: formatVolatility(Math.min(...values)) },
          { label: 'Year high', value: formatVolatility(Math.max(...values)) },
        ]}
      />
      <Sparkline values={values} tone="accent" height={CHART_HEIGHT} />
      <Row isSpread aria-hidden>
        <Text variant="micro" color="muted">
          A year ago
        </Text>
        <Text variant="micro" color="muted">
          Today
        </Text>
      </Row>
      <Text variant="label">
        HV30 is higher than on {formatPercent(context.percentile, 0)} of days in the past year.
      </Text>
    </>
  );
}
