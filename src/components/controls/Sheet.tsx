import type { PropsWithChildren, ReactNode } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import Animated, { FadeIn, FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BottomPanel } from "./BottomPanel";
import { IconButton } from "./IconButton";
import { ThemedText } from "./ThemedText";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useGuardedPress } from "../../hooks/useGuardedPress";
import { useHardwareBack } from "../../hooks/useHardwareBack";
import { colors, contentColumn, MOTION_DURATION_MS, sizes, spacing } from "../../theme/theme";

type SheetProps = PropsWithChildren<{
  title: string;
  /** Omit it for work that cannot be dismissed. */
  onClose?: () => void;
  /** Shown after the title. */
  headerAction?: ReactNode;
  /** Stays above the scrolling content. */
  toolbar?: ReactNode;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  /** A `SheetList` that replaces the scroll view around `children`. */
  list?: ReactNode;
  /** Keeps `toolbar` in one position while the content changes length. */
  hasFixedHeight?: boolean;
  /** For a result that is slow to make again. */
  ignoresScrimPress?: boolean;
}>;

/**
 * A bottom sheet for the `overlay` of a `Screen`. It is not a native modal, because iOS cannot
 * present a picker or the share sheet while another modal is appearing or disappearing.
 */
export function Sheet({
  title,
  onClose,
  headerAction,
  toolbar,
  footer,
  list,
  hasFixedHeight,
  ignoresScrimPress,
  children
}: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const handleScrimPress = useGuardedPress(ignoresScrimPress ? undefined : onClose);
  useHardwareBack(true, () => onClose?.());
  useAnnouncement(title);

  return (
    <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)} style={styles.scrim}>
      <Pressable
        aria-hidden
        accessible={false}
        onPress={handleScrimPress}
        style={[styles.dismissArea, { minHeight: insets.top + spacing.lg }]}
      />
      <Animated.View
        entering={FadeInDown.duration(MOTION_DURATION_MS)}
        style={[styles.sheet, hasFixedHeight && styles.fixedHeight]}
      >
        <BottomPanel
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={styles.panel}
        >
          <View style={styles.header}>
            <ThemedText
              role="heading"
              variant="heading"
              isCompact
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </ThemedText>
            {headerAction}
            {onClose && (
              <IconButton label="Close" icon="close" color="textSecondary" onPress={onClose} />
            )}
          </View>
          {toolbar !== undefined && <View style={styles.toolbar}>{toolbar}</View>}
          {list ?? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {footer !== undefined && <View style={[styles.content, styles.footer]}>{footer}</View>}
        </BottomPanel>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: "absolute", inset: 0, backgroundColor: colors.scrim },
  dismissArea: { flexGrow: 1 },
  sheet: { ...contentColumn, flexShrink: 1 },
  fixedHeight: { height: "78%" },
  panel: { flexGrow: 1 },
  header: {
    minHeight: sizes.touchTarget + spacing.lg,
    flexDirection: "row",
    alignItems: "center",
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs
  },
  title: { flex: 1 },
  toolbar: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, paddingTop: spacing.sm }
});
