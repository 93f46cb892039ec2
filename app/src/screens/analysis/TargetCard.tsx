import { useAtomValue } from 'jotai';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/display/Text';
import { Banner } from '../../components/feedback/Banner';
import { Card } from '../../components/layout/Card';
import { calculateBand } from '../../engine/probability/distribution';
import { useModel } from '../../features/model/model-context';
import { TargetOdds } from '../../features/model/TargetOdds';
import { ADVICE_DISCLAIMER } from '../../format/labels';
import {
  formatCount,
  formatDollars,
  formatInputNumber,
  formatPriceRange,
  formatSigned,
} from '../../format/numbers';
import type { RootStackParams } from '../../routes';
import {
  getTargetLimits,
  isTargetWithinLimits,
  listTargetPrices,
  type PriceTarget,
} from '../../state/model/target';

type AnalysisParams = RootStackParams['Analysis'];

/** "SPY · $540 to $560 · 18 days" */
function describeInterpretation({
  symbol,
  target,
  horizonDays,
  interpretation,
}: AnalysisParams): string {
  const movePct = interpretation?.movePct;
  return [
    symbol,
    movePct && `${formatSigned(movePct, formatInputNumber)}%`,
    target && listTargetPrices(target).map(formatDollars).join(' to '),
    horizonDays &&
      formatCount(horizonDays, 'day') + (interpretation?.isHorizonDefault ? ' (default)' : ''),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** The answer to a prompt, and how the prompt was read. */
export function TargetCard(params: AnalysisParams): ReactElement | null {
  const { target, interpretation } = params;
  if (!interpretation) return null;
  const parser = interpretation.parser === 'model' ? 'by the AI model' : 'on this phone';

  return (
    <Card>
      {target ? <LiveTargetOdds target={target} /> : <ExpectedMove />}
      <Text variant="caption" color="muted">
        Read {parser} as <Text variant="caption">{describeInterpretation(params)}</Text>.{' '}
        {ADVICE_DISCLAIMER}.
      </Text>
    </Card>
  );
}

/** The answer to a prompt that names no price. */
function ExpectedMove(): ReactElement {
  const distribution = useAtomValue(useModel().distributionAtom);
  return (
    <View accessible>
      <Text variant="figureLarge" color="accent">
        {formatPriceRange(calculateBand(distribution, 1))}
      </Text>
      <Text variant="caption" color="muted">
        about a 68% chance of settling in this range
      </Text>
    </View>
  );
}

function LiveTargetOdds({ target }: { target: PriceTarget }): ReactElement {
  const { symbol, distributionAtom } = useModel();
  const distribution = useAtomValue(distributionAtom);
  const limits = getTargetLimits(symbol, distribution);
  if (isTargetWithinLimits(target, limits)) {
    return <TargetOdds target={target} distribution={distribution} />;
  }
  return (
    <Banner
      icon={TriangleAlert}
      tone="warning"
      message={`Your target needs a longer horizon. ${limits.message}`}
    />
  );
}
