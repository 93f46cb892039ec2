import { useAtomValue, type Atom } from 'jotai';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/display/Icon';
import { Text } from '../../components/display/Text';
import { Card } from '../../components/layout/Card';
import { Divider } from '../../components/layout/Divider';
import { Row } from '../../components/layout/Row';
import type { CreditSpreadStrategy } from '../../engine/options/credit-spread';
import { CoverageLine } from '../../features/coverage/CoverageLine';
import { useModel } from '../../features/model/model-context';
import { SaveSetupButton } from '../../features/setups/SaveSetupButton';
import { createSpreadStructure } from '../../state/setups/create-setup';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { BrokerPricePanel } from './BrokerPricePanel';
import { CopyTicketButton } from './CopyTicketButton';
import { createCreditSpreadAtoms, type SpreadSize } from './credit-spread-atoms';
import { SpreadFigures } from './SpreadFigures';

const PANEL_TITLE = 'Check your broker’s price';

interface CreditSpreadCardProps {
  strategy: CreditSpreadStrategy;
  sizeAtom: Atom<SpreadSize>;
  /** Disables saving and copying, which would not match what is typed. */
  hasInvalidInput: boolean;
}

export function CreditSpreadCard({
  strategy,
  sizeAtom,
  hasInvalidInput,
}: CreditSpreadCardProps): ReactElement {
  const model = useModel();
  const atoms = useMemo(
    () => createCreditSpreadAtoms(model, sizeAtom, strategy),
    [model, sizeAtom, strategy],
  );
  const isViable = useAtomValue(atoms.isViableAtom);
  const isDisabled = useAtomValue(atoms.hasCreditErrorAtom) || hasInvalidInput;
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  return (
    <Card testID={`spread-${strategy}`}>
      <SpreadFigures atoms={atoms} />
      <View style={styles.rows}>
        <Divider />
        <CoverageLine countKey={strategy === 'bullPut' ? 'aboveLowerCount' : 'belowUpperCount'} />
        <Divider />
        <Touchable
          label={PANEL_TITLE}
          aria-expanded={isPanelOpen}
          onPress={() => setIsPanelOpen(!isPanelOpen)}
          style={styles.toggle}
        >
          <Icon icon={SlidersHorizontal} size={16} color="accent" />
          <Text variant="caption" style={styles.toggleLabel}>
            {PANEL_TITLE}
          </Text>
          <Icon icon={isPanelOpen ? ChevronUp : ChevronDown} size={16} />
        </Touchable>
      </View>
      {isPanelOpen && <BrokerPricePanel atoms={atoms} />}
      {isViable && (
        <Row isWrapping style={styles.actions}>
          <CopyTicketButton atoms={atoms} isDisabled={isDisabled} />
          <SaveSetupButton
            getStructure={(get) => createSpreadStructure(get(atoms.viableSpreadAtom))}
            isDisabled={isDisabled}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { marginBottom: -spacing.sm },
  toggle: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  toggleLabel: { flex: 1 },
  actions: { rowGap: spacing.sm },
});
