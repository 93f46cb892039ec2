import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface OddsProps {
  probability: string;
  description: string;
  /** The large figure of a card. */
  isLeading?: boolean;
  align?: 'left' | 'right';
}

export function Odds({
  probability,
  description,
  isLeading = false,
  align = isLeading ? 'left' : 'right',
}: OddsProps): ReactElement {
  return (
    <View
      accessible
      aria-label={`${probability} ${description}`}
      style={{ flexShrink: isLeading ? 1 : 0 }}
    >
      <Text
        variant={isLeading ? 'figureHero' : 'figureMedium'}
        color={isLeading ? 'accent' : 'text'}
        align={align}
        maxFontSizeMultiplier={1.3}
      >
        {probability}
      </Text>
      <Text
        variant="caption"
        color="muted"
        align={align}
        maxFontSizeMultiplier={isLeading ? 2 : 1.3}
      >
        {description}
      </Text>
    </View>
  );
}
