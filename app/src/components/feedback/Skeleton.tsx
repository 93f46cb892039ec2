import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii } from '../../theme/metrics';
import { durationsMs } from '../../theme/motion';
import { useColors } from '../../theme/theme-context';

/** Pulses placeholder content and presents it to screen readers as one loading indicator. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: durationsMs.pulse }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={pulseStyle}>
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
}

export function SkeletonBlock({ height, width = '100%' }: SkeletonBlockProps): ReactElement {
  const backgroundColor = useColors().inset;
  return <View style={{ width, height, borderRadius: radii.field, backgroundColor }} />;
}
