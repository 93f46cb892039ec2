import { useAtomValue } from 'jotai';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DaysSlider } from '../../components/controls/DaysSlider';
import { Touchable } from '../../components/controls/Touchable';
import { Pill } from '../../components/display/Pill';
import { Divider } from '../../components/layout/Divider';
import { CoverageCard } from '../../features/coverage/CoverageCard';
import { SymbolChips } from '../../features/gate/SymbolChips';
import { formatCount } from '../../format/numbers';
import { hasAccessAtom } from '../../state/entitlement/gate';
import { PRESETS } from '../../state/market-data/presets';
import { recentSymbolsAtom } from '../../state/settings/settings';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';

const DEFAULT_SYMBOL = 'CORN';
const DEFAULT_HORIZON_DAYS = 30;

/** The historical coverage card with controls for its symbol and horizon. */
export function CoveragePicker(): ReactElement {
  const hasAccess = useAtomValue(hasAccessAtom);
  const recentSymbols = useAtomValue(recentSymbolsAtom);
  const [selectedSymbol, setSelectedSymbol] = useState<string | null>(null);
  const [horizonDays, setHorizonDays] = useState(DEFAULT_HORIZON_DAYS);
  const [isOpen, setIsOpen] = useState(false);

  const candidates = selectedSymbol ? [selectedSymbol] : recentSymbols;
  const symbol = candidates.find((candidate) => hasAccess({ symbol: candidate })) ?? DEFAULT_SYMBOL;
  const symbols = [...new Set([...PRESETS.map((preset) => preset.symbol), ...recentSymbols])];

  return (
    <CoverageCard
      symbol={symbol}
      horizonDays={horizonDays}
      accessory={
        <Touchable
          label="Change symbol and horizon"
          aria-expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
          style={styles.toggle}
        >
          <Pill
            label={formatCount(horizonDays, 'day')}
            tone="accent"
            icon={isOpen ? ChevronUp : ChevronDown}
          />
        </Touchable>
      }
    >
      {isOpen && (
        <>
          <SymbolChips symbols={symbols} selectedSymbol={symbol} onSelect={setSelectedSymbol} />
          <DaysSlider
            days={horizonDays}
            onChange={setHorizonDays}
            caption="Length of each window"
          />
          <Divider />
        </>
      )}
    </CoverageCard>
  );
}

const styles = StyleSheet.create({
  toggle: { minHeight: MIN_TOUCH_SIZE, marginVertical: -10, justifyContent: 'center' },
});
