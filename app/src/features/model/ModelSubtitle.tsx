import { useAtomValue } from 'jotai';

import { formatNamedVolatility } from '../../format/labels';
import { formatPrice } from '../../format/numbers';
import { quoteFiguresFamily } from '../../state/market-data/quotes';
import { useModel } from './model-context';

/** "SPY $552.18 · HV30 18.20%" */
export function ModelSubtitle(): string {
  const { symbol, volatilityAtom } = useModel();
  const quote = useAtomValue(quoteFiguresFamily(symbol));
  const { source, value } = useAtomValue(volatilityAtom);
  const price = quote ? formatPrice(quote.price) : '';
  return `${symbol} ${price} · ${formatNamedVolatility(source, value)}`;
}
