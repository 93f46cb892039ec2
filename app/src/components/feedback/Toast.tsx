import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, radii, shadows, spacing } from '../../theme/metrics';
import { durationsMs } from '../../theme/motion';
import { useColors } from '../../theme/theme-context';
import { Button } from '../controls/Button';
import { Text } from '../display/Text';
import { useAnnouncement } from './use-announcement';

/** Clears the tab bar and screen footers. */
const BOTTOM_OFFSET = 84;
const ENTER_ANIMATION = FadeIn.duration(durationsMs.fade);
const EXIT_ANIMATION = FadeOut.duration(durationsMs.exit);

interface ToastProps {
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Toast({ message, action }: ToastProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  useAnnouncement(message);

  return (
    <Animated.View
      entering={ENTER_ANIMATION}
      exiting={EXIT_ANIMATION}
      style={[
        styles.toast,
        { backgroundColor: colors.thumb, bottom: insets.bottom + BOTTOM_OFFSET },
      ]}
    >
      <Text role="alert" variant="detail" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="text" label={action.label} onPress={action.onPress} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.base,
    right: spacing.base,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.base,
    borderRadius: radii.control,
    boxShadow: shadows.overlay,
  },
  message: { flex: 1, paddingVertical: 14 },
});
