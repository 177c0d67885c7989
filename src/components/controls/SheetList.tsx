import type { ReactElement, ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { colors, spacing } from "../../theme/theme";

type SheetListProps<Item> = {
  items: readonly Item[];
  renderRow: (item: Item) => ReactNode;
  header?: ReactElement;
};

/** A virtualized list of unchanging `items`, for the `list` of a `Sheet`. */
export function SheetList<Item>({ items, renderRow, header }: SheetListProps<Item>): ReactNode {
  return (
    <FlatList
      data={items}
      keyExtractor={(_item, index) => String(index)}
      renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
      ListHeaderComponent={header}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { maxHeight: 430 },
  content: { paddingHorizontal: spacing.lg },
  row: { paddingVertical: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border }
});
