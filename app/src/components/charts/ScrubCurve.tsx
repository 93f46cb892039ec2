import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import type { ReactElement } from 'react';
import { AccessibilityInfo, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  calculateProbabilityAbove,
  type Distribution,
} from '../../engine/probability/distribution';
import { formatComplement, formatPrice, formatProbability } from '../../format/numbers';
import { triggerHaptic } from '../../platform/haptics';
import { useColors } from '../../theme/theme-context';
import { ADJUSTABLE_ACTIONS, getStepDirection } from '../controls/adjustable';
import { Row } from '../layout/Row';
import { BandCurve, type CurveHighlight } from './BandCurve';
import { getPriceAtX, isOnAxis } from './curve-geometry';
import { LiveFigure } from './LiveFigure';
import { getScrubStep, snapPrice } from './scrub-step';
import { ScrubCursor } from './ScrubCursor';
import { useCurveGeometry } from './use-curve-geometry';

const CURVE_HEIGHT = 152;

interface ScrubCurveProps {
  distribution: Distribution;
  highlight?: CurveHighlight;
  spotCaption?: string;
}

/** The curve with a cursor. Scrubbing changes only shared values, so it causes no React render. */
export function ScrubCurve({
  distribution,
  highlight,
  spotCaption,
}: ScrubCurveProps): ReactElement {
  const colors = useColors();
  const { geometry, onLayout } = useCurveGeometry(distribution, CURVE_HEIGHT, highlight?.markers);
  const step = getScrubStep(geometry);
  const initialPrice = highlight?.markers[0]?.price ?? snapPrice(geometry, distribution.spot, step);

  const selectedPrice = useSharedValue<number | null>(null);
  // A shorter horizon can leave the selected price outside the axis.
  const price = useDerivedValue(() => {
    const selected = selectedPrice.get();
    if (selected === null) return initialPrice;
    return isOnAxis(geometry, selected) ? selected : snapPrice(geometry, selected, step);
  });
  const probability = useDerivedValue(() => calculateProbabilityAbove(distribution, price.get()));
  const priceText = useDerivedValue(() => formatPrice(price.get()));
  const aboveText = useDerivedValue(() => formatProbability(probability.get()));
  const belowText = useDerivedValue(() => formatComplement(probability.get()));

  const moveCursor = ({ x }: { x: number }): void => {
    'worklet';
    const nextPrice = snapPrice(geometry, getPriceAtX(geometry, x), step);
    if (nextPrice === selectedPrice.get()) return;
    selectedPrice.set(nextPrice);
    scheduleOnRN(triggerHaptic, 'selection');
  };

  // The pan fails on a vertical drag, which leaves that drag to the scroll view.
  const gesture = Gesture.Race(
    Gesture.Pan()
      .withTestId('scrub')
      .activeOffsetX([-6, 6])
      .failOffsetY([-12, 12])
      .onStart(moveCursor)
      .onUpdate(moveCursor),
    Gesture.Tap().maxDistance(6).onStart(moveCursor),
  );

  function handleAccessibilityAction(event: AccessibilityActionEvent): void {
    const currentPrice = selectedPrice.get() ?? initialPrice;
    const nextPrice = snapPrice(geometry, currentPrice + getStepDirection(event) * step, step);
    selectedPrice.set(nextPrice);
    const nextProbability = calculateProbabilityAbove(distribution, nextPrice);
    AccessibilityInfo.announceForAccessibility(
      `Strike ${formatPrice(nextPrice)}: ${formatProbability(nextProbability)} above, ${formatComplement(nextProbability)} below`,
    );
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Bell curve"
        accessibilityHint="Adjust to hear the odds of settling above and below each strike"
        accessibilityActions={ADJUSTABLE_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={onLayout}
        collapsable={false}
      >
        <Row align="flex-start">
          <LiveFigure label="Below" text={belowText} variant="figureMedium" align="left" />
          <LiveFigure
            label="Strike"
            icon={MoveHorizontal}
            text={priceText}
            variant="figureLarge"
            align="center"
            color="accent"
            flex={1.8}
          />
          <LiveFigure label="Above" text={aboveText} variant="figureMedium" align="right" />
        </Row>
        <BandCurve
          geometry={geometry}
          highlight={highlight}
          spotCaption={spotCaption}
          canvasOverlay={<ScrubCursor geometry={geometry} price={price} colors={colors} />}
        />
      </View>
    </GestureDetector>
  );
}
