import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "./IconButton";
import { ThemedText } from "./ThemedText";
import { Touchable } from "./Touchable";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import {
  colors,
  contentColumn,
  MOTION_DURATION_MS,
  radii,
  shadows,
  spacing
} from "../../theme/theme";
import type { ToastMessage } from "../../types/controls";

/** Clears the Editor's tab bar and the Library's floating button. */
const BOTTOM_OFFSET = 84;

export function Toast({
  text,
  action,
  onDismiss
}: ToastMessage & { onDismiss: () => void }): ReactNode {
  const insets = useSafeAreaInsets();
  useAnnouncement(text);

  function handleActionPress(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <View style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Animated.View
        role="alert"
        entering={FadeInDown.duration(MOTION_DURATION_MS)}
        style={styles.toast}
      >
        <ThemedText variant="label" color="surface" style={styles.text}>
          {text}
        </ThemedText>
        {action && (
          <Touchable label={action.label} onPress={handleActionPress}>
            <ThemedText variant="bodyStrong" color="action" isCentered>
              {action.label}
            </ThemedText>
          </Touchable>
        )}
        <IconButton label="Dismiss" icon="close" color="inset" onPress={onDismiss} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: "box-none"
  },
  toast: {
    ...contentColumn,
    ...shadows.floating,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.textPrimary
  },
  text: { flex: 1, paddingVertical: spacing.sm }
});
