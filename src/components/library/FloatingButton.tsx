import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsKeyboardVisible } from "../../hooks/useIsKeyboardVisible";
import { radii, shadows, spacing } from "../../theme/theme";
import { Button } from "../controls/Button";

const BUTTON_HEIGHT = 54;

/** The space that a list leaves after its last row. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_HEIGHT + spacing.lg;

export function FloatingButton(buttonProps: ComponentProps<typeof Button>): ReactNode {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    !isKeyboardVisible && (
      <Button {...buttonProps} style={[styles.button, { bottom: insets.bottom + spacing.lg }]} />
    )
  );
}

const styles = StyleSheet.create({
  button: {
    ...shadows.floating,
    position: "absolute",
    alignSelf: "center",
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: spacing.xxl,
    borderRadius: radii.pill
  }
});
