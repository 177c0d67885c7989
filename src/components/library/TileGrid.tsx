import type { ReactElement, ReactNode } from "react";
import { FlatList, StyleSheet, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "../../theme/theme";

type TileGridProps<Item> = {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderTile: (item: Item, tileWidth: number) => ReactElement;
  header?: ReactElement;
  emptyState?: ReactElement;
  /** Extra space after the last row, for a floating button. */
  bottomClearance?: number;
  onEndReached?: () => void;
};

const PREFERRED_TILE_WIDTH = 200;
const MIN_COLUMN_COUNT = 2;

/** A virtualized grid. Tiles of different heights share a bottom edge within their row. */
export function TileGrid<Item>({
  items,
  getKey,
  renderTile,
  header,
  emptyState,
  bottomClearance = 0,
  onEndReached
}: TileGridProps<Item>): ReactNode {
  const insets = useSafeAreaInsets();
  const gridWidth = useWindowDimensions().width - insets.left - insets.right;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(gridWidth / PREFERRED_TILE_WIDTH));
  const tileWidth = (gridWidth - spacing.lg) / columnCount - spacing.lg;
  return (
    <FlatList
      // FlatList cannot change numColumns without remounting.
      key={columnCount}
      data={items}
      numColumns={columnCount}
      keyExtractor={getKey}
      renderItem={({ item }) => renderTile(item, tileWidth)}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      initialNumToRender={2}
      maxToRenderPerBatch={2}
      windowSize={2}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      columnWrapperStyle={styles.row}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + bottomClearance }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  row: { alignItems: "flex-end", gap: spacing.lg, paddingBottom: spacing.lg }
});
