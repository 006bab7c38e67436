import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../theme/useLayout';
import { GRID_GAP, useGridColumnCount } from './useGridColumnCount';

/** FlashList otherwise scrolls an item inserted at the top out of view. */
const FIXED_SCROLL_POSITION = { disabled: true };

interface CardListProps<Item> {
  items: readonly Item[];
  renderCard: (item: Item) => ReactNode;
  header?: ReactNode;
}

/** A virtualized, full-width grid of cards inside the screen margins. */
export function CardList<Item extends { id: string }>({
  items,
  renderCard,
  header,
}: CardListProps<Item>): React.JSX.Element {
  const { margin } = useLayout();
  const columnCount = useGridColumnCount();
  return (
    <FlashList
      data={items}
      numColumns={columnCount}
      keyExtractor={item => item.id}
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      contentContainerStyle={{ paddingHorizontal: margin - GRID_GAP / 2 }}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      renderItem={({ item }) => (
        <View style={styles.cell}>{renderCard(item)}</View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GRID_GAP / 2 },
  cell: { paddingHorizontal: GRID_GAP / 2, paddingBottom: GRID_GAP },
});
