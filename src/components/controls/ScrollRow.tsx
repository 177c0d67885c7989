import type { ComponentPropsWithRef, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "../../theme/theme";

/** A row that scrolls under its parent's horizontal padding. */
export function ScrollRow(scrollViewProps: ComponentPropsWithRef<typeof ScrollView>): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="always"
      style={styles.row}
      contentContainerStyle={styles.content}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg }
});
