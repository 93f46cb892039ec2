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
    <View>
      <Row align="flex-start">
        <Row isWrapping align="baseline" style={styles.title}>
          <Text variant="heading">{symbol}</Text>
          <Text variant="detail" color="muted">
            {description}
          </Text>
        </Row>
        {accessory}
      </Row>
      <Text variant="caption" color="muted">
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
