import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PayoffChart } from '../../components/charts/PayoffChart';
import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/display/Icon';
import { LegList } from '../../components/display/LegList';
import { StatRow } from '../../components/display/StatRow';
import { Text } from '../../components/display/Text';
import { Card } from '../../components/layout/Card';
import { Divider } from '../../components/layout/Divider';
import { Row } from '../../components/layout/Row';
import type { CreditSpread } from '../../engine/options/credit-spread';
import { CoverageLine } from '../../features/coverage/CoverageLine';
import { SaveSetupButton } from '../../features/setups/SaveSetupButton';
import { formatDollars, formatPrice, formatProbability, formatSigned } from '../../format/numbers';
import { CREDIT_SPREAD_NAMES } from '../../format/order-ticket';
import { createSpreadStructure } from '../../state/setups/create-setup';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { BrokerPricePanel } from './BrokerPricePanel';
import { CopyTicketButton } from './CopyTicketButton';
import {
  useCreditSpread,
  type CreditSpreadEditor,
  type CreditSpreadSelection,
} from './use-credit-spread';

interface CreditSpreadCardProps extends CreditSpreadSelection {
  /** Disables saving and copying, which would not match what is typed. */
  hasInvalidInput: boolean;
}

export function CreditSpreadCard({
  hasInvalidInput,
  ...selection
}: CreditSpreadCardProps): ReactElement {
  const editor = useCreditSpread(selection);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const { result, isBrokerCredit } = editor;
  const isDisabled = hasInvalidInput || editor.creditErrorMessage !== null;

  return (
    <Card testID={`spread-${selection.strategy}`}>
      {result.status === 'viable' ? (
        <SpreadFigures spread={result} editor={editor} />
      ) : (
        <View>
          <Text role="heading" variant="heading">
            {CREDIT_SPREAD_NAMES[selection.strategy]}
          </Text>
          <Text variant="label" color="warning">
            No viable credit at this width
          </Text>
          <Text variant="detail" color="muted">
            Try another width, a longer horizon or a nearer short strike.
          </Text>
        </View>
      )}
      <View style={styles.rows}>
        <Divider />
        <CoverageLine
          count={selection.strategy === 'bullPut' ? 'aboveLowerCount' : 'belowUpperCount'}
        />
        <Divider />
        <PanelToggle isOpen={isPanelOpen} onChange={setIsPanelOpen} />
      </View>
      {isPanelOpen && <BrokerPricePanel editor={editor} />}
      {result.status === 'viable' && (
        <Row isWrapping style={styles.actions}>
          <CopyTicketButton
            spread={result}
            isBrokerCredit={isBrokerCredit}
            isDisabled={isDisabled}
          />
          <SaveSetupButton
            structure={createSpreadStructure(result, isBrokerCredit)}
            isDisabled={isDisabled}
          />
        </Row>
      )}
    </Card>
  );
}

function SpreadFigures({
  spread,
  editor,
}: {
  spread: CreditSpread;
  editor: CreditSpreadEditor;
}): ReactElement {
  const { isBrokerCredit, boundaryStrike } = editor;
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
          <Text role="heading" variant="heading">
            {CREDIT_SPREAD_NAMES[spread.strategy]}
          </Text>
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

interface PanelToggleProps {
  isOpen: boolean;
  onChange: (isOpen: boolean) => void;
}

const PanelToggle = memo(function PanelToggle({
  isOpen,
  onChange,
}: PanelToggleProps): ReactElement {
  const label = 'Check your broker’s price';
  return (
    <Touchable
      label={label}
      aria-expanded={isOpen}
      onPress={() => onChange(!isOpen)}
      style={styles.toggle}
    >
      <Icon icon={SlidersHorizontal} size={16} color="accent" />
      <Text variant="caption" style={styles.flexible}>
        {label}
      </Text>
      <Icon icon={isOpen ? ChevronUp : ChevronDown} size={16} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  probability: { lineHeight: 22 },
  rows: { marginBottom: -spacing.sm },
  toggle: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  actions: { rowGap: spacing.sm },
});
