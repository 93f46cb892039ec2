import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../layout/Row';
import { Text } from './Text';

interface RecordHeadingProps {
  symbol: string;
  description: string;
  caption: string;
  accessory: ReactNode;
}

/** The top of a card in a list of records. */
export function RecordHeading({
  symbol,
  description,
  caption,
  accessory,
}: RecordHeadingProps): ReactElement {
  return (
    <Row align="flex-start">
      <View style={styles.text}>
        <Row isWrapping align="baseline" gap="sm">
          <Text variant="heading">{symbol}</Text>
          <Text variant="detail" color="muted">
            {description}
          </Text>
        </Row>
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      </View>
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
});
