import { atom, useAtomValue } from 'jotai';
import { atomFamily } from 'jotai-family';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/display/Text';
import { Row } from '../../components/layout/Row';
import { useModel } from '../../features/model/model-context';
import { formatMarketTime } from '../../format/dates';
import { getSignTone } from '../../theme/tones';
import {
  formatChangePercent,
  formatDecimal,
  formatPrice,
  formatSigned,
} from '../../format/numbers';
import { todayAtom } from '../../state/device';
import { quoteFamily, quoteFiguresFamily } from '../../state/market-data/quotes';
import { spacing } from '../../theme/metrics';

const quoteTimeFamily = atomFamily((symbol: string) =>
  atom((get) => {
    const quote = get(quoteFamily(symbol));
    if (!quote) return '';
    const time = formatMarketTime(quote.tradedAt, get(todayAtom));
    return quote.delayMinutes > 0 ? `${time} · ${quote.delayMinutes} min delay` : time;
  }),
);

export function QuotePrice(): ReactElement | null {
  const { symbol } = useModel();
  const quote = useAtomValue(quoteFiguresFamily(symbol));
  if (!quote) return null;
  const change = formatSigned(quote.change, (value) => formatDecimal(value, 2));

  return (
    <View accessible style={styles.container}>
      <Row isWrapping align="baseline">
        <Text variant="figureHero" maxFontSizeMultiplier={1.5} testID="quote-price">
          {formatPrice(quote.price)}
        </Text>
        <Text variant="figure" color={getSignTone(quote.change)}>
          {change} ({formatChangePercent(quote.changePct)})
        </Text>
      </Row>
      <QuoteTime symbol={symbol} />
    </View>
  );
}

const QuoteTime = memo(function QuoteTime({ symbol }: { symbol: string }): ReactElement {
  return (
    <Text variant="caption" color="muted">
      {useAtomValue(quoteTimeFamily(symbol))}
    </Text>
  );
});

const styles = StyleSheet.create({
  container: { marginTop: -spacing.xs, marginHorizontal: 2 },
});
