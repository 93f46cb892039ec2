import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_HORIZON_DAYS, MIN_HORIZON_DAYS } from '../../engine/calendar/expiration';
import { formatCount } from '../../format/numbers';
import { triggerHaptic } from '../../platform/haptics';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { useColors } from '../../theme/theme-context';
import { Text } from '../display/Text';
import { Row } from '../layout/Row';
import { ADJUSTABLE_ACTIONS, getStepDirection } from './adjustable';

interface DaysSliderProps {
  days: number;
  onChange: (days: number) => void;
  /** Shown opposite the day count, such as the expiration date. */
  caption?: string;
}

export function DaysSlider({ days, onChange, caption }: DaysSliderProps): ReactElement {
  const colors = useColors();
  const daysLabel = formatCount(days, 'day');

  return (
    <View>
      <Row isSpread isWrapping>
        <Text variant="heading" testID="horizon-days">
          {daysLabel}
        </Text>
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      </Row>
      {/* VoiceOver cannot adjust the native slider, so this view handles the actions. */}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Horizon"
        aria-valuetext={daysLabel}
        accessibilityActions={ADJUSTABLE_ACTIONS}
        onAccessibilityAction={(event) =>
          onChange(
            Math.min(Math.max(days + getStepDirection(event), MIN_HORIZON_DAYS), MAX_HORIZON_DAYS),
          )
        }
      >
        <View aria-hidden>
          <Slider
            testID="horizon-slider"
            minimumValue={MIN_HORIZON_DAYS}
            maximumValue={MAX_HORIZON_DAYS}
            step={1}
            value={days}
            onValueChange={(value) => {
              if (value !== days) triggerHaptic('selection');
              onChange(value);
            }}
            tapToSeek
            thumbSize={24}
            thumbTintColor={colors.accent}
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.border}
            style={styles.slider}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE },
});
