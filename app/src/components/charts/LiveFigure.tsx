import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';

import type { TextColor } from '../../theme/colors';
import { useColors } from '../../theme/theme-context';
import { typography } from '../../theme/typography';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Row } from '../layout/Row';

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);
const MAX_FONT_SCALE = 1.3;
const JUSTIFICATIONS = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;

interface LiveFigureProps {
  label: string;
  icon?: LucideIcon;
  text: DerivedValue<string>;
  variant: 'figureMedium' | 'figureLarge';
  align: 'left' | 'center' | 'right';
  color?: TextColor;
  flex?: number;
}

/** A figure that changes without a React render. Only a text input has a native `text` prop. */
export function LiveFigure({
  label,
  icon,
  text,
  variant,
  align,
  color = 'text',
  flex = 1,
}: LiveFigureProps): ReactElement {
  const colors = useColors();
  const animatedProps = useAnimatedProps(() => ({ text: text.get(), defaultValue: text.get() }));

  return (
    <View style={[styles.container, { flex }]}>
      <Row gap="xs" style={{ justifyContent: JUSTIFICATIONS[align] }}>
        <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {label}
        </Text>
        {icon && <Icon icon={icon} size={14} />}
      </Row>
      <AnimatedTextInput
        testID={`readout-${label.toLowerCase()}`}
        readOnly
        underlineColorAndroid="transparent"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        animatedProps={animatedProps}
        style={[styles.input, typography[variant], { color: colors[color], textAlign: align }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
  input: { width: '100%', minHeight: 30, padding: 0 },
});
