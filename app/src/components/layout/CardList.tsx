import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { useScrollEdge } from './use-scroll-edge';

/** A tab's virtualized list, with the margins and gaps of `ScreenContent`. */
export function CardList<Item>(props: FlashListProps<Item>): ReactElement {
  const list = useRef<FlashListRef<Item>>(null);
  useScrollToTop(list);
  const scrollEdgeProps = useScrollEdge();
  return (
    <FlashList
      ref={list}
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
