import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '../../theme/theme-context';

const OUTLINE_PATH = 'M2 70C50 70 54 2 80 2S110 70 158 70';
const BAND_PATH = 'M53 70V31C61 15 68 2 80 2S99 15 107 31V70Z';

/** The drawing of an empty list. */
export function CurveIllustration(): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={160} height={72} viewBox="0 0 160 72">
        <Path d={BAND_PATH} fill={colors.tint.accent} />
        <Path
          d={OUTLINE_PATH}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2}
          strokeDasharray="4 5"
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

/** The placeholder of a curve that is loading. */
export function CurveSilhouette({ height }: { height: number }): ReactElement {
  return (
    <Svg width="100%" height={height} viewBox="0 0 160 72" preserveAspectRatio="none">
      <Path d={`${OUTLINE_PATH}Z`} fill={useColors().inset} />
    </Svg>
  );
}
