import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TextColor } from '../../theme/colors';
import { useColors } from '../../theme/theme-context';

interface IconProps {
  icon: LucideIcon;
  color?: TextColor;
  size?: number;
  strokeWidth?: number;
}

/** Decorative: the element that contains an icon carries the accessibility label. */
export function Icon({
  icon: Glyph,
  color = 'muted',
  size = 20,
  strokeWidth = 1.75,
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}
