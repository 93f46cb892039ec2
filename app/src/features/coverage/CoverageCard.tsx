import { useNavigation } from '@react-navigation/native';
import { useSetAtom } from 'jotai';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/display/Text';
import { Banner } from '../../components/feedback/Banner';
import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { Card } from '../../components/layout/Card';
import { Divider } from '../../components/layout/Divider';
import { ListRow } from '../../components/layout/ListRow';
import { Row } from '../../components/layout/Row';
import { backtestWindow } from '../../engine/backtest/backtest';
import {
  MIN_WINDOW_COUNT,
  NOMINAL_RATES,
  type HistoricalCoverage,
  type WorstMiss,
} from '../../engine/backtest/historical-coverage';
import { formatFullDate } from '../../format/dates';
import { formatCount, formatPercent, formatSigned } from '../../format/numbers';
import { createCaseStudy } from '../../state/case-studies/case-studies';
import { longHistory } from '../../state/market-data/history';
import { spacing } from '../../theme/metrics';
import { TermNote } from '../glossary/TermNote';
import { describeMarketProblem, formatMarketProblem } from '../market-data/market-problems';
import { COVERAGE_ROWS, summarizeCoverage } from './coverage-summary';
import { CoverageRow } from './CoverageRow';
import { useCoverage } from './use-coverage';

interface CoverageCardProps {
  symbol: string;
  horizonDays: number;
  /** Shown beside the title. */
  accessory?: ReactNode;
  /** Controls shown below the title. */
  children?: ReactNode;
}

export function CoverageCard({
  symbol,
  horizonDays,
  accessory,
  children,
}: CoverageCardProps): ReactElement {
  const navigation = useNavigation();
  const loadHistory = useSetAtom(longHistory.loadAtom);
  const { coverage, history, failure, days } = useCoverage(symbol, horizonDays);

  function openWorstMiss({ startDate }: WorstMiss): void {
    const result = history && backtestWindow(history.closes, { startDate, horizonDays: days });
    if (result?.status !== 'settled') return;
    navigation.navigate('CaseStudy', { caseStudy: createCaseStudy(symbol, result.backtest) });
  }

  return (
    <Card>
      <Row isSpread isWrapping>
        <Text role="heading" variant="heading">
          Track record · {symbol}
        </Text>
        {accessory}
      </Row>
      {children}
      {coverage && (
        <CoverageRates coverage={coverage} days={days} onOpenWorstMiss={openWorstMiss} />
      )}
      {!coverage && failure && (
        <Banner
          icon={describeMarketProblem(failure.kind, symbol).icon}
          message={formatMarketProblem(failure.kind, symbol)}
          action={{ label: 'Retry', onPress: () => loadHistory(symbol) }}
        />
      )}
      {!coverage && !failure && (
        <Skeleton>
          <SkeletonBlock height={220} />
        </Skeleton>
      )}
    </Card>
  );
}

interface CoverageRatesProps {
  coverage: HistoricalCoverage;
  days: number;
  onOpenWorstMiss: (worstMiss: WorstMiss) => void;
}

function CoverageRates({ coverage, days, onOpenWorstMiss }: CoverageRatesProps): ReactElement {
  const { windowCount, firstDate, lastDate, worstMiss } = coverage;
  if (windowCount < MIN_WINDOW_COUNT) {
    return (
      <Text variant="detail" color="muted">
        Too few past {days}-day windows to judge the model: {windowCount} of the {MIN_WINDOW_COUNT}{' '}
        needed. A shorter horizon gives more.
      </Text>
    );
  }

  return (
    <>
      <Text variant="detail">{summarizeCoverage(coverage)}</Text>
      <Row isSpread isWrapping>
        <Text variant="caption" color="muted">
          {formatCount(windowCount, 'window')}, {firstDate?.slice(0, 4)}–{lastDate?.slice(0, 4)}
        </Text>
        <Text variant="caption" color="muted">
          actual / model
        </Text>
      </Row>
      {COVERAGE_ROWS.map(({ label, name }) => (
        <CoverageRow
          key={name}
          label={label}
          heldCount={coverage[`${name}Count`]}
          windowCount={windowCount}
          nominalRate={NOMINAL_RATES[name]}
        />
      ))}
      <View style={{ paddingVertical: spacing.xs }}>
        <TermNote term="coverage" text="How to read this" />
      </View>
      {worstMiss && (
        <View style={{ marginBottom: -spacing.md }}>
          <Divider />
          <ListRow
            icon={Zap}
            title="Worst miss"
            description={`${formatSigned(worstMiss.priceChange, (change) => formatPercent(change, 1))} from ${formatFullDate(worstMiss.startDate)}`}
            onPress={() => onOpenWorstMiss(worstMiss)}
          />
        </View>
      )}
    </>
  );
}
