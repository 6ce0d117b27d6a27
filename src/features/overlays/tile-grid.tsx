import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

const GRID_LAYOUTS = {
  large: { columnCount: 4, rowHeight: 76 },
  small: { columnCount: 6, rowHeight: 50 },
};

interface TileGridProps<Item> {
  items: readonly Item[];
  tileSize: keyof typeof GRID_LAYOUTS;
  header?: ReactElement;
  renderTile(item: Item): ReactElement;
}

/** A virtualized grid: only the pictures near the viewport are loaded. */
export function TileGrid<Item extends { id: string }>({
  items,
  tileSize,
  header,
  renderTile,
}: TileGridProps<Item>): ReactElement {
  const { columnCount, rowHeight } = GRID_LAYOUTS[tileSize];
  return (
    <FlatList
      testID="tile-grid"
      data={items}
      numColumns={columnCount}
      initialNumToRender={4}
      maxToRenderPerBatch={3}
      windowSize={7}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={{ width: `${100 / columnCount}%`, height: rowHeight }}>
          {renderTile(item)}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
});
