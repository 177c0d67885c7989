import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { contentColumn, spacing } from "../../theme/theme";

/** The scrolling body of a screen. */
export function ScrollColumn({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg }
});
