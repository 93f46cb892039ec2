import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TextColor } from '../../theme/colors';
import { Text } from '../display/Text';
import { distributeLabels } from './label-layout';

export interface AxisLabel {
  x: number;
  value?: string;
  caption?: string;
  color?: TextColor;
}

const VALUE_CHARACTER_WIDTH = 6.6;
const CAPTION_CHARACTER_WIDTH = 6;
const LABEL_GAP = 6;
const LINE_HEIGHT = 15;

interface AxisLabelsProps {
  labels: readonly AxisLabel[];
  width: number;
}

/**
 * A row of labels that never overlap or clip. Their size is tied to the chart, so they ignore the
 * font scale; each chart's figures are also given as scalable text and in its accessibility label.
 */
export function AxisLabels({ labels, width }: AxisLabelsProps): ReactElement {
  const sortedLabels = [...labels].sort((first, second) => first.x - second.x);
  const textWidths = labels.flatMap(({ value = '', caption = '' }) => [
    value.length * VALUE_CHARACTER_WIDTH,
    caption.length * CAPTION_CHARACTER_WIDTH,
  ]);
  const labelWidth = Math.max(0, ...textWidths) + LABEL_GAP;
  const anchors = sortedLabels.map((label) => label.x);
  const centers = distributeLabels(anchors, labelWidth, width);
  const lineCount = labels.some((label) => label.value && label.caption) ? 2 : 1;

  return (
    <View aria-hidden style={{ height: lineCount * LINE_HEIGHT }}>
      {sortedLabels.map(({ x, value, caption, color = 'muted' }, index) => (
        <View
          key={index}
          style={[
            styles.label,
            { width: labelWidth, left: (centers[index] ?? x) - labelWidth / 2 },
          ]}
        >
          {value && (
            <Text variant="figureMicro" allowFontScaling={false}>
              {value}
            </Text>
          )}
          {caption && (
            <Text variant="micro" color={color} allowFontScaling={false}>
              {caption}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', alignItems: 'center', gap: 1 },
});
