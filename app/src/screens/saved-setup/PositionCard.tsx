import type { ReactElement } from 'react';

import { PayoffChart } from '../../components/charts/PayoffChart';
import { LegList } from '../../components/display/LegList';
import { StatRow } from '../../components/display/StatRow';
import { Text } from '../../components/display/Text';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { getSetupPosition } from '../../engine/backtest/setup-outcome';
import { calculatePositionRisk } from '../../engine/options/position';
import { getSetupDistribution } from '../../features/setups/setup-display';
import { formatDollars, formatPrice, formatProbability, formatSigned } from '../../format/numbers';
import type { Setup } from '../../storage/setups';

/** The legs and figures of a setup that has a position. */
export function PositionCard({ setup }: { setup: Setup }): ReactElement | null {
  const position = getSetupPosition(setup);
  if (!position || setup.pop === null || setup.maxLoss === null) return null;
  const distribution = getSetupDistribution(setup);
  const [breakeven] = calculatePositionRisk(distribution, position).breakevens;
  const creditLabel = setup.isBrokerCredit ? 'Credit' : 'Est. credit';
  const probability = formatProbability(setup.pop);

  return (
    <Card>
      <Row
        isSpread
        isWrapping
        align="baseline"
        accessible
        aria-label={`Chance of profit: ${probability}`}
      >
        <Text variant="figureLarge">{probability}</Text>
        <Text variant="caption" color="muted">
          chance of profit · {setup.isBrokerCredit ? 'your credit' : 'theoretical'}
        </Text>
      </Row>
      <LegList legs={position.legs} expirationDate={setup.expirationDate} />
      <PayoffChart position={position} distribution={distribution} />
      <StatRow
        stats={[
          position.cost < 0
            ? {
                label: creditLabel,
                value: formatSigned(-position.cost, formatDollars),
                color: 'gain',
              }
            : { label: 'Cost', value: formatDollars(position.cost) },
          { label: 'Max loss', value: formatSigned(-setup.maxLoss, formatDollars), color: 'loss' },
          { label: 'Breakeven', value: breakeven === undefined ? '–' : formatPrice(breakeven) },
        ]}
      />
    </Card>
  );
}
