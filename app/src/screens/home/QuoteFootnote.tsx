import { atom, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { Text } from '../../components/display/Text';
import { PRESETS } from '../../state/market-data/presets';
import { quoteFamily } from '../../state/market-data/quotes';

const delayMinutesAtom = atom((get) =>
  Math.max(...PRESETS.map(({ symbol }) => get(quoteFamily(symbol))?.delayMinutes ?? 0)),
);

export function QuoteFootnote(): ReactElement {
  const delayMinutes = useAtomValue(delayMinutesAtom);
  return (
    <Text variant="caption" color="muted" align="center">
      {delayMinutes > 0 && `Quotes are delayed ${delayMinutes} minutes. `}
      Commodity prices are those of exchange-traded funds, not futures.
    </Text>
  );
}
