import { useAtomValue } from 'jotai';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { Chip } from '../../components/controls/Chip';
import { Row } from '../../components/layout/Row';
import { hasAccessAtom } from '../../state/entitlement/gate';
import { useProGate } from './use-pro-gate';

interface SymbolChipsProps {
  symbols: readonly string[];
  selectedSymbol?: string;
  /** Called only once the user has access to the symbol. */
  onSelect: (symbol: string) => void;
}

export function SymbolChips({ symbols, selectedSymbol, onSelect }: SymbolChipsProps): ReactElement {
  const hasAccess = useAtomValue(hasAccessAtom);
  const runWithAccess = useProGate();
  return (
    <Row isWrapping>
      {symbols.map((symbol) => (
        <Chip
          key={symbol}
          label={symbol}
          accessibilityLabel={hasAccess({ symbol }) ? symbol : `${symbol}, needs Pro`}
          icon={hasAccess({ symbol }) ? undefined : Lock}
          isSelected={symbol === selectedSymbol}
          onPress={() => runWithAccess({ symbol }, () => onSelect(symbol))}
        />
      ))}
    </Row>
  );
}
