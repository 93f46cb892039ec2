import type { ReactElement } from 'react';

import { StatRow, type Stat } from '../../components/display/StatRow';
import { Text } from '../../components/display/Text';
import { Card } from '../../components/layout/Card';
import { getSetupSettleDate } from '../../engine/backtest/setup-outcome';
import { formatShortDate } from '../../format/dates';
import { getSignTone } from '../../theme/tones';
import { formatDollars, formatPrice, formatProbability, formatSigned } from '../../format/numbers';
import type { Setup } from '../../storage/setups';

function describeHeldCondition({ strategy, rangeLow }: Setup): string {
  if (strategy === 'bullPut' || strategy === 'bearCall') {
    return 'It holds if the short strike expires out of the money.';
  }
  if (strategy !== 'none') return `It holds if the ${strategy} expires in profit.`;
  if (rangeLow !== null) return 'It holds if the price settles inside the range.';
  return 'It holds if the price settles between both 90% boundaries, which the model expects about 80% of the time.';
}

function listOutcomeStats(setup: Setup): Stat[] {
  const { outcome } = setup;
  if (!outcome) return [{ label: 'Settles', value: formatShortDate(getSetupSettleDate(setup)) }];
  const { settleDate, settlePrice, profit } = outcome;
  const settlement = {
    label: `Settled ${formatShortDate(settleDate)}`,
    value: formatPrice(settlePrice),
  };
  if (profit === null) return [settlement];
  return [
    settlement,
    {
      label: 'P/L at expiration',
      value: formatSigned(profit, formatDollars),
      color: getSignTone(profit),
    },
  ];
}

export function OutcomeCard({ setup }: { setup: Setup }): ReactElement {
  const odds = { label: 'Odds to hold', value: formatProbability(setup.heldProbability) };
  return (
    <Card>
      <StatRow stats={[...listOutcomeStats(setup), odds]} />
      <Text variant="caption" color="muted">
        {describeHeldCondition(setup)}
      </Text>
    </Card>
  );
}
