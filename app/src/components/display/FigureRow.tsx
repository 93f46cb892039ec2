import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TextColor } from '../../theme/colors';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { useCompactLayout } from '../../theme/use-compact-layout';
import { Touchable } from '../controls/Touchable';
import { Row } from '../layout/Row';
import { Icon } from './Icon';
import { Text } from './Text';

/** A longer value, such as a range of four-digit prices, would wrap the label. */
const MAX_REGULAR_VALUE_LENGTH = 19;

interface FigureRowProps {
  label: string;
  value: string;
  color?: TextColor;
  /** Makes the row a button that opens an explanation of the figure. */
  onExplain?: () => void;
}

/** A label and a figure on one line, read as one element. */
export function FigureRow({ label, value, color, onExplain }: FigureRowProps): ReactElement {
  const accessibilityLabel = `${label}: ${value}`;
  const variant =
    useCompactLayout() || value.length > MAX_REGULAR_VALUE_LENGTH ? 'figureSmall' : 'figure';
  const content = (
    <Row isSpread isWrapping>
      <Row gap="xs" style={styles.label}>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        {onExplain && <Icon icon={Info} size={13} />}
      </Row>
      <Text variant={variant} color={color}>
        {value}
      </Text>
    </Row>
  );

  return onExplain ? (
    <Touchable
      label={accessibilityLabel}
      hint="Opens an explanation"
      onPress={onExplain}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={accessibilityLabel} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingVertical: spacing.xs },
  label: { flexGrow: 1, flexBasis: 96 },
});
