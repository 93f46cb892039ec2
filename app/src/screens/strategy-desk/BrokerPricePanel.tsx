import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { Field } from '../../components/controls/Field';
import { FieldError } from '../../components/controls/FieldError';
import { NumberField } from '../../components/controls/NumberField';
import { Stepper } from '../../components/controls/Stepper';
import { Text } from '../../components/display/Text';
import { Row } from '../../components/layout/Row';
import type { CreditSpread } from '../../engine/options/credit-spread';
import { TermRow } from '../../features/glossary/TermRow';
import { getSignTone } from '../../theme/tones';
import {
  formatDecimal,
  formatDollars,
  formatPercent,
  formatProbability,
  formatSigned,
} from '../../format/numbers';
import { spacing } from '../../theme/metrics';
import type { CreditSpreadAtoms } from './credit-spread-atoms';

export function BrokerPricePanel({ atoms }: { atoms: CreditSpreadAtoms }): ReactElement {
  const { result, isAdjusted, creditText, creditErrorMessage } = useAtomValue(atoms.draftAtom);
  const adjustSpread = useSetAtom(atoms.adjustAtom);
  const { spot } = result.expirationDistribution;
  const { strategy, shortStrike, strikeIncrement } = result;
  const lowerStrike = shortStrike - strikeIncrement;
  const higherStrike = shortStrike + strikeIncrement;

  return (
    <>
      <Row isWrapping gap="md" align="flex-start" style={styles.fields}>
        <Field label="Short strike" style={styles.field}>
          {/* The short strike stays positive and out of the money. */}
          <Stepper
            label="short strike"
            canDecrease={strategy === 'bullPut' ? lowerStrike > 0 : lowerStrike >= spot}
            canIncrease={strategy === 'bearCall' || higherStrike <= spot}
            onStep={(direction) =>
              adjustSpread({ shortStrike: direction < 0 ? lowerStrike : higherStrike })
            }
          >
            <Text variant="figure" align="center" maxFontSizeMultiplier={1.3}>
              {shortStrike > 0 ? formatDollars(shortStrike) : '–'}
            </Text>
          </Stepper>
        </Field>
        <View style={styles.field}>
          <NumberField
            label="Credit per share"
            prefix="$"
            placeholder={
              result.status === 'viable' ? formatDecimal(result.theoreticalCredit, 2) : ''
            }
            value={creditText}
            onChangeText={(text) => adjustSpread({ creditText: text })}
            isInvalid={creditErrorMessage !== null}
          />
        </View>
      </Row>
      {creditErrorMessage && <FieldError message={creditErrorMessage} />}
      {result.status === 'viable' && <RiskRows spread={result} />}
      {isAdjusted && (
        <Button variant="text" label="Reset strike and credit" onPress={() => adjustSpread(null)} />
      )}
    </>
  );
}

function RiskRows({ spread }: { spread: CreditSpread }): ReactElement {
  const expectedValue = Math.round(spread.expectedValue);
  return (
    <View style={styles.risks}>
      <TermRow
        term="expectedValue"
        value={formatSigned(expectedValue, formatDollars)}
        color={expectedValue === 0 ? 'text' : getSignTone(expectedValue)}
      />
      <TermRow term="returnOnRisk" value={formatPercent(spread.returnOnRisk, 1)} />
      <TermRow term="maxLossOdds" value={formatProbability(spread.probabilityOfMaxLoss)} />
      <TermRow term="winsPerMaxLoss" value={formatDecimal(spread.winsPerMaxLoss, 1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { rowGap: spacing.sm },
  field: { flexGrow: 1, flexBasis: 150 },
  risks: { marginVertical: -spacing.sm },
});
