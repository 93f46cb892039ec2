import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/metrics';
import { Text } from '../display/Text';

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="overline" color="muted" style={styles.title}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.xs, marginBottom: -spacing.xs, marginHorizontal: spacing.xs },
});
