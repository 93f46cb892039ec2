import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { TextColor } from '../../theme/colors';
import { useColors } from '../../theme/theme-context';

const MARK_PATH = 'M2 17c5.5 0 5.5-12 10-12s4.5 12 10 12M9 17v3M15 17v3';

interface LogoProps {
  size?: number;
  color?: TextColor;
}

export function Logo({ size = 28, color = 'accent' }: LogoProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24" fill="none">
        <Path d={MARK_PATH} stroke={colors[color]} strokeWidth={2} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
