import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { spacing } from '../../theme/metrics';

/** The screen margins plus the padding of a card. */
const CARD_CONTENT_INSET = 4 * spacing.base;

/** Starts at the content width of a full-width card, so that the first frame is already drawn. */
export function useChartWidth(): { width: number; onLayout: (event: LayoutChangeEvent) => void } {
  const windowWidth = useWindowDimensions().width;
  const [measuredWidth, setMeasuredWidth] = useState<number | null>(null);
  return {
    width: measuredWidth ?? windowWidth - CARD_CONTENT_INSET,
    onLayout: ({ nativeEvent: { layout } }) => {
      // A hidden screen reports a width of 0.
      if (layout.width > 0) setMeasuredWidth(layout.width);
    },
  };
}
