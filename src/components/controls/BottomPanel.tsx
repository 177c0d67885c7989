import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsKeyboardVisible } from "../../hooks/useIsKeyboardVisible";
import { colors, contentColumn, radii, shadows } from "../../theme/theme";

/** A surface at the bottom edge of the screen that keeps its content above the home indicator. */
export function BottomPanel({ style, ...viewProps }: ViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <View
      style={[styles.panel, { paddingBottom: isKeyboardVisible ? 0 : insets.bottom }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  panel: {
    ...contentColumn,
    ...shadows.panel,
    flexShrink: 1,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface
  }
});
