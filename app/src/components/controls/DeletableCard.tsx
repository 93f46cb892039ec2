import Trash2 from 'lucide-react-native/icons/trash-2';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { triggerHaptic } from '../../platform/haptics';
import { radii, spacing } from '../../theme/metrics';
import { durationsMs, springs } from '../../theme/motion';
import { useColors } from '../../theme/theme-context';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { useCardStyle } from '../layout/Card';
import { Touchable } from './Touchable';

const COMMIT_WIDTH_FRACTION = 0.4;
const COMMIT_VELOCITY = 1200;
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface DeletableCardProps {
  /** Identifies the record, because a list recycles this component for other records. */
  recordId: string;
  /** The accessibility label of the card. */
  label: string;
  onPress: () => void;
  /** Resolves to whether the record was deleted. */
  onDelete: () => Promise<boolean>;
  children: ReactNode;
}

/** A tappable card that a left swipe, or a screen-reader action, deletes. */
export function DeletableCard(props: DeletableCardProps): ReactElement {
  const { recordId, label, onPress, onDelete, children } = props;
  const colors = useColors();
  const cardStyle = useCardStyle();
  const { width } = useWindowDimensions();
  const commitDistance = width * COMMIT_WIDTH_FRACTION;
  const offsetX = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  const actionStyle = useAnimatedStyle(() => ({ width: Math.max(0, -offsetX.get() - spacing.sm) }));

  useLayoutEffect(() => offsetX.set(0), [recordId, offsetX]);

  async function deleteRecord(): Promise<void> {
    const isDeleted = await onDelete();
    if (!isDeleted) offsetX.set(withSpring(0, springs.sheet));
  }

  const gesture = Gesture.Pan()
    .withTestId(`swipe-${recordId}`)
    .activeOffsetX(-12)
    .failOffsetY([-12, 12])
    .onUpdate(({ translationX }) => {
      const wasCommitted = -offsetX.get() > commitDistance;
      if (wasCommitted !== -translationX > commitDistance) scheduleOnRN(triggerHaptic, 'threshold');
      offsetX.set(Math.min(0, translationX));
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      if (isCompleted && (-translationX > commitDistance || -velocityX > COMMIT_VELOCITY)) {
        offsetX.set(
          withTiming(-width, { duration: durationsMs.exit }, (isFinished) => {
            if (isFinished) scheduleOnRN(deleteRecord);
          }),
        );
      } else {
        offsetX.set(withSpring(0, springs.sheet));
      }
    });

  return (
    <View>
      <Animated.View
        aria-hidden
        style={[styles.action, { backgroundColor: colors.destructiveFill }, actionStyle]}
      >
        <View style={styles.actionContent}>
          <Icon icon={Trash2} color="onFill" />
          <Text variant="badge" color="onFill" allowFontScaling={false}>
            Delete
          </Text>
        </View>
      </Animated.View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={offsetStyle}>
          <Touchable
            label={label}
            onPress={onPress}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={deleteRecord}
            style={cardStyle}
          >
            {children}
          </Touchable>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  action: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  actionContent: { width: 64, alignItems: 'center', gap: spacing.xs },
});
