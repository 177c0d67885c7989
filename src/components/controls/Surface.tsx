import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { colors, radii, spacing } from "../../theme/theme";

export function Surface({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[styles.surface, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  surface: {
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface
  }
});
