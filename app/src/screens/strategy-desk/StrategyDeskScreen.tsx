import { atom, useAtom, useAtomValue, useStore } from 'jotai';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BoundaryCurve } from '../../components/charts/BoundaryCurve';
import { Field } from '../../components/controls/Field';
import { FieldError } from '../../components/controls/FieldError';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Text } from '../../components/display/Text';
import { Card } from '../../components/layout/Card';
import { Divider } from '../../components/layout/Divider';
import { Row } from '../../components/layout/Row';
import { ScreenContent } from '../../components/layout/Screen';
import { CREDIT_SPREAD_STRATEGIES } from '../../engine/options/credit-spread';
import { getDefaultWidth, SPREAD_WIDTHS } from '../../engine/options/strikes';
import { BoundaryNote } from '../../features/glossary/TermNote';
import { HorizonControl } from '../../features/model/HorizonControl';
import { useModel } from '../../features/model/model-context';
import { ModelBanner, ModelScreen } from '../../features/model/ModelScreen';
import { ModelSubtitle } from '../../features/model/ModelSubtitle';
import { formatDollars } from '../../format/numbers';
import type { ScreenProps } from '../../routes';
import { spacing } from '../../theme/metrics';
import { ContractsStepper, parseContracts } from './ContractsStepper';
import type { SpreadSize } from './credit-spread-atoms';
import { CreditSpreadCard } from './CreditSpreadCard';
import { ExpirationGapBanner } from './ExpirationGapBanner';

const WIDTH_OPTIONS = SPREAD_WIDTHS.map((value) => ({ value, label: formatDollars(value) }));

export function StrategyDeskScreen({
  route: { params },
}: ScreenProps<'StrategyDesk'>): ReactElement {
  return (
    <ModelScreen
      symbol={params.symbol}
      initialHorizonDays={params.horizonDays}
      feature="strategyDesk"
      title="Strategy Desk"
      subtitle={<ModelSubtitle />}
    >
      <ScreenContent hasBottomInset>
        <ModelBanner />
        <Card>
          <Curve />
          <BoundaryNote />
          <Divider />
          <HorizonControl />
        </Card>
        <CreditSpreads />
        <Text variant="caption" color="muted" align="center">
          Premiums are theoretical and leave out fees, dividends and early assignment. Check them at
          your broker.
        </Text>
      </ScreenContent>
    </ModelScreen>
  );
}

function Curve(): ReactElement {
  return <BoundaryCurve distribution={useAtomValue(useModel().distributionAtom)} />;
}

function CreditSpreads(): ReactElement {
  const store = useStore();
  const { distributionAtom } = useModel();
  const [sizeAtom] = useState(() =>
    atom<SpreadSize>({ width: getDefaultWidth(store.get(distributionAtom).spot), contracts: 1 }),
  );
  const [{ width, contracts }, setSize] = useAtom(sizeAtom);
  // The spreads keep the last valid count while the text is invalid.
  const [contractsText, setContractsText] = useState(String(contracts));
  const parsedContracts = parseContracts(contractsText);

  function changeContracts(text: string): void {
    const result = parseContracts(text);
    setContractsText(text);
    if (result.isValid) setSize({ width, contracts: result.value });
  }

  return (
    <>
      <Row isWrapping gap="md" align="flex-start" style={styles.controls}>
        <Field label="Width" style={styles.width}>
          <SegmentedControl
            label="Width"
            options={WIDTH_OPTIONS}
            value={width}
            onChange={(value) => setSize({ width: value, contracts })}
          />
        </Field>
        <Field label="Contracts" style={styles.contracts}>
          <ContractsStepper
            text={contractsText}
            contracts={contracts}
            onChangeText={changeContracts}
          />
        </Field>
      </Row>
      {!parsedContracts.isValid && <FieldError message={parsedContracts.message} />}
      <ExpirationGapBanner />
      {CREDIT_SPREAD_STRATEGIES.map((strategy) => (
        <CreditSpreadCard
          key={strategy}
          strategy={strategy}
          sizeAtom={sizeAtom}
          hasInvalidInput={!parsedContracts.isValid}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { rowGap: spacing.sm },
  width: { flexGrow: 100, flexBasis: 200 },
  contracts: { flexGrow: 1, flexBasis: 124 },
});
