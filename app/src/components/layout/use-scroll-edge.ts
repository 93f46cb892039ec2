import { useState } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';

import { useColors } from '../../theme/theme-context';

/** Props that draw a hairline at the top of a scroll view once content passes under the header. */
export function useScrollEdge(): Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'> & {
  style: { borderTopWidth: number; borderTopColor: string };
} {
  const colors = useColors();
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0),
    scrollEventThrottle: 50,
    style: {
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: isScrolled ? colors.border : 'transparent',
    },
  };
}
