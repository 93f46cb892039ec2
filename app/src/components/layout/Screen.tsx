import type { ReactElement, ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/metrics';
import { useColors } from '../../theme/theme-context';
import { FontScaleLimitContext } from '../display/Text';
import { useScrollEdge } from './use-scroll-edge';

/** A footer does not scroll, so it must leave room for the content. */
const FOOTER_FONT_SCALE_LIMIT = 1.3;

/** The root of a screen: a header, then a `ScreenContent` or a list, then an optional footer. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // Android draws edge to edge and does not resize for the keyboard. On iOS, ScreenContent does.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={[styles.screen, { backgroundColor: colors.background, paddingTop: insets.top }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

interface ScreenContentProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  /** Clears the home indicator. Set it when no footer or tab bar follows the content. */
  hasBottomInset?: boolean;
}

export function ScreenContent({
  hasBottomInset = false,
  contentContainerStyle,
  ...props
}: ScreenContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const scrollEdgeProps = useScrollEdge();
  return (
    <ScrollView
      {...scrollEdgeProps}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: spacing.base + (hasBottomInset ? insets.bottom : 0) },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.footer,
        {
          backgroundColor: colors.card,
          borderTopColor: colors.border,
          paddingBottom: Math.max(insets.bottom, spacing.md),
        },
      ]}
    >
      <FontScaleLimitContext value={FOOTER_FONT_SCALE_LIMIT}>{children}</FontScaleLimitContext>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.base, paddingTop: spacing.xs },
  footer: {
    paddingHorizontal: spacing.base,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
