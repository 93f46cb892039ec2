import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { Text } from '../../components/display/Text';
import { isAwaitingQuotesAtom } from '../../state/market-data/quotes';

/** Marks cached prices as not yet current, without moving the content as a banner would. */
export function UpdateStatus(): ReactElement | null {
  if (!useAtomValue(isAwaitingQuotesAtom)) return null;
  return (
    <Text variant="caption" color="muted" maxFontSizeMultiplier={1.2}>
      Updating…
    </Text>
  );
}
