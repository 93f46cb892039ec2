import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { radii, shadows, spacing } from '../../theme/metrics';
import { springs } from '../../theme/motion';
import { useColors } from '../../theme/theme-context';
import { IconButton } from '../controls/IconButton';
import { FontScaleLimitContext, MAX_FONT_SCALE, Text } from '../display/Text';
import { Row } from './Row';

const DISMISS_DISTANCE = 120;
const DISMISS_VELOCITY = 800;

interface SheetProps {
  title: string;
  isVisible: boolean;
  onClose: () => void;
  /** Mounted only while the sheet is visible. */
  children: ReactNode;
}

/** A bottom sheet. iOS presents one modal at a time, so a sheet must not open another. */
export function Sheet({ isVisible, ...panelProps }: SheetProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={isVisible}
      onRequestClose={panelProps.onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      {/* An Android modal is a separate native root, outside the app's gesture root. */}
      <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.scrim }]}>
        <Pressable aria-hidden onPress={panelProps.onClose} style={StyleSheet.absoluteFill} />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.frame, { marginTop: insets.top + spacing.lg }]}
        >
          <FontScaleLimitContext value={MAX_FONT_SCALE}>
            <SheetPanel {...panelProps} />
          </FontScaleLimitContext>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

function SheetPanel({ title, onClose, children }: Omit<SheetProps, 'isVisible'>): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(useWindowDimensions().height / 2);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => offsetY.set(withSpring(0, springs.sheet)), [offsetY]);

  // A sheet's field and its button come last, and the keyboard must not hide them.
  const scrollView = useRef<ScrollView>(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollView.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => offsetY.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
      }
      offsetY.set(withSpring(0, springs.sheet));
    });

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[styles.panel, { backgroundColor: colors.card }, offsetStyle]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.header}>
          <View style={[styles.handle, { backgroundColor: colors.border }]} />
          <Row isSpread>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </Row>
        </View>
      </GestureDetector>
      <ScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.base }]}
      >
        {children}
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    boxShadow: shadows.overlay,
  },
  header: { paddingTop: spacing.sm, paddingLeft: spacing.base, paddingRight: spacing.xs },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: radii.pill },
  content: { gap: spacing.md, paddingHorizontal: spacing.base, paddingTop: spacing.xs },
});
