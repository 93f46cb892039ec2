import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PayoffChart } from '../../components/charts/PayoffChart';
import { LegList } from '../../components/display/LegList';
import { StatRow } from '../../components/display/StatRow';
import { Text } from '../../components/display/Text';
import { Row } from '../../components/layout/Row';
import { formatDollars, formatPrice, formatProbability, formatSigned } from '../../format/numbers';
import { CREDIT_SPREAD_NAMES } from '../../format/order-ticket';
import type { CreditSpreadAtoms } from './credit-spread-atoms';

export function SpreadFigures({ atoms }: { atoms: CreditSpreadAtoms }): ReactElement {
  const { result: spread, isBrokerCredit, boundaryStrike } = useAtomValue(atoms.draftAtom);
  const title = (
    <Text role="heading" variant="heading">
      {CREDIT_SPREAD_NAMES[spread.strategy]}
    </Text>
  );

  if (spread.status !== 'viable') {
    return (
      <View>
        {title}
        <Text variant="label" color="warning">
          No viable credit at this width
        </Text>
        <Text variant="detail" color="muted">
          Try another width, a longer horizon or a nearer short strike.
        </Text>
      </View>
    );
  }

  const side = spread.strategy === 'bullPut' ? 'above' : 'below';
  const probability = formatProbability(spread.probabilityOfProfit);
  // Theoretical leg premiums would not add up to the broker's credit.
  const legs = isBrokerCredit
    ? spread.legs.map((leg) => ({ ...leg, premium: undefined }))
    : spread.legs;

  return (
    <>
      <Row isSpread align="flex-start">
        <View style={styles.flexible}>
          {title}
          <Text variant="caption" color="muted">
            Profits {side} {formatPrice(spread.breakeven)} ·{' '}
            {isBrokerCredit ? 'your credit' : 'theoretical'}
          </Text>
        </View>
        <View accessible aria-label={`Chance of profit: ${probability}`}>
          <Text
            variant="figureLarge"
            align="right"
            maxFontSizeMultiplier={1.4}
            style={styles.probability}
          >
            {probability}
          </Text>
          <Text variant="caption" color="muted" align="right" maxFontSizeMultiplier={1.2}>
            chance of profit
          </Text>
        </View>
      </Row>
      <LegList legs={legs} expirationDate={spread.expirationDate} />
      {!spread.isLongStrikeOnGrid && (
        <Text variant="caption" color="warning">
          The {formatDollars(spread.longStrike)} strike may not be listed.
        </Text>
      )}
      {spread.shortStrike !== boundaryStrike && (
        <Text variant="caption" color="warning">
          Your short strike is not the 90% strike of {formatDollars(boundaryStrike)}.
        </Text>
      )}
      <PayoffChart position={spread} distribution={spread.expirationDistribution} />
      <StatRow
        stats={[
          {
            label: isBrokerCredit ? 'Credit' : 'Est. credit',
            value: formatSigned(spread.maxProfit, formatDollars),
            color: 'gain',
          },
          { label: 'Max loss', value: formatSigned(-spread.maxLoss, formatDollars), color: 'loss' },
          { label: 'Breakeven', value: formatPrice(spread.breakeven) },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  probability: { lineHeight: 22 },
});
