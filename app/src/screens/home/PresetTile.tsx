import { atom, useAtomValue } from 'jotai';
import { atomFamily } from 'jotai-family';
import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sparkline } from '../../components/charts/Sparkline';
import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/display/Icon';
import { Text } from '../../components/display/Text';
import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { useCardStyle } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { HV30_CLOSE_COUNT } from '../../engine/probability/volatility';
import { getSignTone } from '../../theme/tones';
import { formatChangePercent, formatPrice } from '../../format/numbers';
import { hasAccessAtom } from '../../state/entitlement/gate';
import { recentHistory } from '../../state/market-data/history';
import type { PresetSymbol } from '../../state/market-data/presets';
import { quoteFailureFamily, quoteFiguresFamily } from '../../state/market-data/quotes';
import { spacing } from '../../theme/metrics';
import { useOpenSymbol } from './use-open-symbol';

const hasFailedFamily = atomFamily((symbol: string) =>
  atom((get) => get(quoteFailureFamily(symbol)) !== null),
);

interface PresetTileProps {
  preset: PresetSymbol;
  width: number;
}

export function PresetTile({
  preset: { symbol, label, assetClass },
  width,
}: PresetTileProps): ReactElement {
  const cardStyle = useCardStyle();
  const openSymbol = useOpenSymbol();
  const quote = useAtomValue(quoteFiguresFamily(symbol));
  const hasFailed = useAtomValue(hasFailedFamily(symbol));
  const isLocked = !useAtomValue(hasAccessAtom)({ symbol });
  const isCommodity = assetClass === 'commodity';

  const title = isCommodity ? label : symbol;
  const price = quote && formatPrice(quote.price);
  const change = quote && formatChangePercent(quote.changePct);

  return (
    <Touchable
      testID={`tile-${symbol}`}
      label={[title, price, change, isLocked && 'needs Pro'].filter(Boolean).join(', ')}
      onPress={() => openSymbol(symbol)}
      style={[cardStyle, styles.tile, { width }]}
    >
      <Row isSpread isWrapping gap="xs">
        <Text variant="heading">{title}</Text>
        {isCommodity && (
          <Text variant="figureMicro" color="muted">
            {symbol}
          </Text>
        )}
        {isLocked && <Icon icon={Lock} color="pro" size={15} />}
      </Row>
      {quote || hasFailed ? (
        <Row align="flex-end" gap="md">
          <View>
            <Text variant={isCommodity ? 'figureMedium' : 'figure'}>{price ?? '–'}</Text>
            <Text variant="figureSmall" color={getSignTone(quote?.changePct ?? 0)}>
              {change ?? '–'}
            </Text>
          </View>
          {isCommodity && <TrendLine symbol={symbol} />}
        </Row>
      ) : (
        <Skeleton>
          <SkeletonBlock height={isCommodity ? 42 : 38} />
        </Skeleton>
      )}
    </Touchable>
  );
}

/** The closes that HV30 uses. The color is neutral because the figure beside it is one day's. */
const TrendLine = memo(function TrendLine({ symbol }: { symbol: string }): ReactElement {
  const closes = useAtomValue(recentHistory.historyFamily(symbol))?.closes ?? [];
  const values = closes.slice(-HV30_CLOSE_COUNT).map(({ close }) => close);

  return (
    <View style={styles.trend}>
      <Sparkline values={values} tone="accent" height={38} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { gap: spacing.xs, padding: 14 },
  trend: { flex: 1 },
});
