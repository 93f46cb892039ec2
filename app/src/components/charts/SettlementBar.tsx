import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PriceRange } from '../../engine/probability/distribution';
import { formatPrice } from '../../format/numbers';
import { spacing } from '../../theme/metrics';
import { useColors } from '../../theme/theme-context';
import { AxisLabels } from './AxisLabels';
import { RangeBar } from './RangeBar';
import { useChartWidth } from './use-chart-width';

/** The track's margin on each side, as a fraction of the outer band. */
const MARGIN_FRACTION = 0.25;

interface SettlementBarProps {
  innerBand: PriceRange;
  outerBand: PriceRange;
  startPrice: number;
  settlement: { price: number; isHeld: boolean } | null;
}

/** Two bands with the settle price, or with the start price until there is one. */
export function SettlementBar(props: SettlementBarProps): ReactElement {
  const { innerBand, outerBand, startPrice, settlement } = props;
  const colors = useColors();
  const { width } = useChartWidth();
  const margin = (outerBand.high - outerBand.low) * MARGIN_FRACTION;
  const domain = { low: outerBand.low - margin, high: outerBand.high + margin };

  return (
    <View style={{ gap: spacing.xs }}>
      <RangeBar
        domain={domain}
        segments={[
          { ...outerBand, color: colors.outerBand },
          { ...innerBand, color: colors.innerBand },
        ]}
        tick={settlement ? undefined : startPrice}
        dot={
          settlement
            ? { value: settlement.price, tone: settlement.isHeld ? 'gain' : 'loss' }
            : undefined
        }
      />
      <AxisLabels
        width={width}
        labels={[outerBand.low, outerBand.high].map((price) => ({
          x: ((price - domain.low) / (domain.high - domain.low)) * width,
          value: formatPrice(price),
        }))}
      />
    </View>
  );
}
