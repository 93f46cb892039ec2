import { createContext, use, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { TextColor } from '../../theme/colors';
import { useColors } from '../../theme/theme-context';
import { typography, type TextVariant } from '../../theme/typography';

export const MAX_FONT_SCALE = 2;

/** The largest font scale of the text below a provider. */
export const FontScaleLimitContext = createContext(MAX_FONT_SCALE);

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  maxFontSizeMultiplier,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  const fontScaleLimit = use(FontScaleLimitContext);
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(fontScaleLimit, maxFontSizeMultiplier ?? fontScaleLimit)}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...props}
    />
  );
}
