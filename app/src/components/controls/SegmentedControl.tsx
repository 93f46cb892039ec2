import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';

import { triggerHaptic } from '../../platform/haptics';
import { MIN_TOUCH_SIZE, radii, shadows } from '../../theme/metrics';
import { springs } from '../../theme/motion';
import { useColors } from '../../theme/theme-context';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  const selectedIndex = options.findIndex((option) => option.value === value);
  const thumbIndex = useDerivedValue(() => withSpring(selectedIndex, springs.selection));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${thumbIndex.get() * 100}%` as const }],
  }));

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.inset }]}
    >
      <Animated.View style={[styles.thumbFrame, { width: `${100 / options.length}%` }, thumbStyle]}>
        <View style={[styles.thumb, { backgroundColor: colors.thumb }]} />
      </Animated.View>
      {options.map((option, index) => (
        <Touchable
          key={option.label}
          role="radio"
          label={option.label}
          aria-checked={index === selectedIndex}
          onPress={() => {
            triggerHaptic('selection');
            onChange(option.value);
          }}
          style={styles.segment}
        >
          <Text
            variant="segment"
            color={index === selectedIndex ? 'text' : 'muted'}
            align="center"
            maxFontSizeMultiplier={1.4}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.control },
  thumbFrame: { position: 'absolute', top: 0, bottom: 0, left: 0, padding: 3 },
  thumb: { flex: 1, borderRadius: radii.control - 3, boxShadow: shadows.card },
  segment: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', padding: 3 },
});
