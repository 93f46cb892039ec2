import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import type { Tone } from '../../theme/colors';
import { radii } from '../../theme/metrics';
import { useColors } from '../../theme/theme-context';

const BAR_HEIGHT = 18;
const TRACK_HEIGHT = 8;
const DOT_SIZE = 14;

interface Interval {
  low: number;
  high: number;
}

interface RangeBarProps {
  /** The values at the two ends of the track. Values outside it are clamped. */
  domain: Interval;
  /** Drawn in order. */
  segments: readonly (Interval & { color: string; opacity?: number })[];
  /** A reference value, drawn as a vertical line. */
  tick?: number;
  /** An observed value. */
  dot?: { value: number; tone: Tone };
}

/** A decorative bar: its parent states the same values as text. */
export function RangeBar({ domain, segments, tick, dot }: RangeBarProps): ReactElement {
  const colors = useColors();
  const getFraction = (value: number): number =>
    Math.min(Math.max((value - domain.low) / (domain.high - domain.low), 0), 1);
  const getLeft = (value: number): DimensionValue => `${getFraction(value) * 100}%`;

  return (
    <View aria-hidden style={styles.bar}>
      <View style={[styles.track, { left: 0, right: 0, backgroundColor: colors.inset }]} />
      {segments.map(({ low, high, color, opacity }, index) => (
        <View
          key={index}
          style={[
            styles.track,
            { left: getLeft(low), right: `${(1 - getFraction(high)) * 100}%` },
            { backgroundColor: color, opacity },
          ]}
        />
      ))}
      {dot && (
        <View
          style={[
            styles.dot,
            {
              left: getLeft(dot.value),
              backgroundColor: colors[dot.tone],
              borderColor: colors.card,
            },
          ]}
        />
      )}
      {tick !== undefined && (
        <View style={[styles.tick, { left: getLeft(tick), backgroundColor: colors.text }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: BAR_HEIGHT },
  track: {
    position: 'absolute',
    top: (BAR_HEIGHT - TRACK_HEIGHT) / 2,
    height: TRACK_HEIGHT,
    borderRadius: radii.pill,
  },
  tick: { position: 'absolute', width: 2, height: BAR_HEIGHT, marginLeft: -1, borderRadius: 1 },
  dot: {
    position: 'absolute',
    top: (BAR_HEIGHT - DOT_SIZE) / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginLeft: -DOT_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 2,
  },
});
