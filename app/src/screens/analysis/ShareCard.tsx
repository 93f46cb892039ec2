import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StaticCurve } from '../../components/charts/StaticCurve';
import { Logo } from '../../components/display/Logo';
import { FontScaleLimitContext, Text } from '../../components/display/Text';
import { Row } from '../../components/layout/Row';
import { addDays } from '../../engine/calendar/dates';
import { calculateBand, type Distribution } from '../../engine/probability/distribution';
import { getRiskStatus } from '../../engine/probability/volatility';
import { createTargetHighlight } from '../../features/model/target-display';
import { TargetOdds } from '../../features/model/TargetOdds';
import { formatFullDate, formatShortDate, formatWeekdayDate } from '../../format/dates';
import {
  ADVICE_DISCLAIMER,
  formatNamedVolatility,
  type VolatilitySource,
} from '../../format/labels';
import { RISK_STATUS_STYLES } from '../../theme/tones';
import { formatAxisPrice, formatCount, formatPrice } from '../../format/numbers';
import type { PriceTarget } from '../../state/model/target';
import { radii, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/theme-context';
import { useCompactLayout } from '../../theme/use-compact-layout';

const BAND_TILES = [
  { label: '68% range', sigmaCount: 1 },
  { label: '95% range', sigmaCount: 2 },
];

export interface ShareCardData {
  symbol: string;
  today: string;
  /** The date of the trade that set `distribution.spot`. */
  priceDate: string;
  distribution: Distribution;
  hv30: number;
  volatilitySource: VolatilitySource;
  target?: PriceTarget;
}

/** The shared image. It ignores the font scale, since other people will read it. */
export function ShareCard(data: ShareCardData): ReactElement {
  const { symbol, today, priceDate, distribution, hv30, volatilitySource, target } = data;
  const colors = useColors();
  const isCompact = useCompactLayout();
  const highlight = useMemo(() => target && createTargetHighlight(target), [target]);
  const riskLabel = RISK_STATUS_STYLES[getRiskStatus(hv30)].label;
  const volatilityLabel = formatNamedVolatility(volatilitySource, distribution.volatility);
  const priceNote = priceDate === today ? '' : ` · ${formatShortDate(priceDate)} price`;

  return (
    <FontScaleLimitContext value={1}>
      <View style={[styles.card, { backgroundColor: colors.background }]}>
        <Row isSpread>
          <Row>
            <Logo size={24} />
            <Text variant="heading">Corridor</Text>
          </Row>
          <Text variant="micro" color="muted" align="right">
            {formatFullDate(today) + priceNote}
          </Text>
        </Row>
        <View>
          <Row isSpread isWrapping align="baseline">
            <Text variant="display">{symbol}</Text>
            <Text variant="figureLarge">{formatPrice(distribution.spot)}</Text>
          </Row>
          <Row isSpread isWrapping>
            <Text variant="caption" color="muted">
              {formatCount(distribution.days, 'day')} · to{' '}
              {formatWeekdayDate(addDays(today, distribution.days))}
            </Text>
            <Text variant="caption" color="muted">
              {volatilitySource === 'hv30' ? `${volatilityLabel} · ${riskLabel}` : volatilityLabel}
            </Text>
          </Row>
        </View>
        {target && <TargetOdds target={target} distribution={distribution} />}
        <StaticCurve
          distribution={distribution}
          height={isCompact || target ? 110 : 170}
          highlight={highlight}
        />
        <Row>
          {BAND_TILES.map(({ label, sigmaCount }) => {
            const { low, high } = calculateBand(distribution, sigmaCount);
            return (
              <View key={label} style={[styles.tile, { backgroundColor: colors.inset }]}>
                <Text variant="caption" color="muted">
                  {label}
                </Text>
                <Text variant={isCompact ? 'figureMicro' : 'figure'}>
                  {formatAxisPrice(low)} – {formatAxisPrice(high)}
                </Text>
              </View>
            );
          })}
        </Row>
        <Text variant="micro" color="muted" align="center" testID="share-card-disclaimer">
          {ADVICE_DISCLAIMER}. Theoretical odds, no guarantee.
        </Text>
      </View>
    </FontScaleLimitContext>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.base },
  tile: { flex: 1, padding: 10, borderRadius: radii.control },
});
