import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { triggerHaptic } from '../../platform/haptics';
import { radii } from '../../theme/metrics';
import { useColors } from '../../theme/theme-context';
import { IconButton } from './IconButton';

interface StepperProps {
  /** Completes the accessibility labels "Decrease …" and "Increase …". */
  label: string;
  canDecrease: boolean;
  canIncrease: boolean;
  onStep: (direction: -1 | 1) => void;
  /** The value, as text or as an input. */
  children: ReactNode;
}

export function Stepper({
  label,
  canDecrease,
  canIncrease,
  onStep,
  children,
}: StepperProps): ReactElement {
  const colors = useColors();

  function stepValue(direction: -1 | 1): void {
    triggerHaptic('selection');
    onStep(direction);
  }

  return (
    <View style={[styles.stepper, { backgroundColor: colors.inset }]}>
      <IconButton
        icon={Minus}
        size={18}
        label={`Decrease ${label}`}
        isDisabled={!canDecrease}
        onPress={() => stepValue(-1)}
      />
      <View style={styles.value}>{children}</View>
      <IconButton
        icon={Plus}
        size={18}
        label={`Increase ${label}`}
        isDisabled={!canIncrease}
        onPress={() => stepValue(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.control },
  value: { flex: 1 },
});
