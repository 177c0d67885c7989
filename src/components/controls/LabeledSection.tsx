import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { ThemedText } from "./ThemedText";
import { spacing } from "../../theme/theme";

export function LabeledSection({
  label,
  style,
  children
}: Pick<ViewProps, "style" | "children"> & { label: string }): ReactNode {
  return (
    <View style={[styles.section, style]}>
      <ThemedText variant="overline" color="notice">
        {label}
      </ThemedText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs }
});
