import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface OddsProps {
  probability: string;
  description: string;
  /** The leading figure of a card is large and left-aligned; any other is right-aligned. */
  isLeading?: boolean;
}

export function Odds({ probability, description, isLeading = false }: OddsProps): ReactElement {
  const align = isLeading ? 'left' : 'right';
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
