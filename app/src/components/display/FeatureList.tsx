import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface FeatureListItem {
  icon: LucideIcon;
  title: string;
  description: string;
}

export function FeatureList({ items }: { items: readonly FeatureListItem[] }): ReactElement {
  return (
    <View style={styles.list}>
      {items.map(({ icon, title, description }) => (
        <View key={title} accessible style={styles.item}>
          <IconTile icon={icon} />
          <View style={styles.text}>
            <Text variant="heading">{title}</Text>
            <Text variant="detail" color="muted">
              {description}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 20 },
  item: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
