import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTabBarClearance } from '../../hooks/useBottomInset';
import { PAGE_MARGIN } from '../../theme/layout';
import { Column } from './Flex';

interface PageListProps<Item> {
  items: Item[];
  renderItem: (item: Item) => ReactElement;
  header: ReactNode;
  emptyState: ReactElement;
  onRefresh: () => Promise<unknown>;
}

/** A virtualized list that fills a screen, with a scrolling header and pull to refresh. */
export function PageList<Item extends { id: string }>({
  items,
  renderItem,
  header,
  emptyState,
  onRefresh,
}: PageListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const paddingBottom = useTabBarClearance();
  useScrollToTop(listRef);

  function refreshList() {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      ListHeaderComponent={<Column style={styles.header}>{header}</Column>}
      ListEmptyComponent={<View style={styles.item}>{emptyState}</View>}
      contentContainerStyle={{ paddingBottom }}
      refreshing={isRefreshing}
      onRefresh={refreshList}
      keyboardShouldPersistTaps="handled"
      // By default the list follows its first visible item, and jumps when a filter is cleared.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: PAGE_MARGIN, paddingVertical: 16 },
  item: { paddingHorizontal: PAGE_MARGIN, paddingBottom: 12 },
});
