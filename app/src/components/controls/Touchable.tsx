import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { springs } from '../../theme/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** The accessibility label. */
  label: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every tappable element: it shrinks and dims while pressed. */
export function Touchable({
  label,
  hint,
  style,
  disabled,
  ...props
}: TouchableProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const restingOpacity = disabled ? 0.5 : 1;
  const pressStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity - 0.15 * pressProgress.get(),
    transform: [{ scale: 1 - 0.025 * pressProgress.get() }],
  }));

  return (
    <AnimatedPressable
      role="button"
      aria-label={label}
      accessibilityHint={hint}
      disabled={disabled}
      onPressIn={() => pressProgress.set(withSpring(1, springs.press))}
      onPressOut={() => pressProgress.set(withSpring(0, springs.press))}
      style={[style, pressStyle]}
      {...props}
    />
  );
}
