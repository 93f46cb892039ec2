import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { useScrollEdge } from './use-scroll-edge';

/** A virtualized list with the margins and gaps of `ScreenContent`. */
export function CardList<Item>(props: FlashListProps<Item>): ReactElement {
  const scrollEdgeProps = useScrollEdge();
  return (
    <FlashList
      {...scrollEdgeProps}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Separator}
      keyboardShouldPersistTaps="handled"
      // A record that is inserted at the top must appear there, not above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}

function Separator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.base, paddingTop: spacing.xs, paddingBottom: spacing.base },
  separator: { height: spacing.md },
});
