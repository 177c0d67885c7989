import type { ComponentType, PropsWithChildren, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { ThemedText } from "./ThemedText";
import { OrnamentRule } from "../../artwork/motifs/OrnamentRule";
import { colors, spacing } from "../../theme/theme";

type EmptyStateProps = PropsWithChildren<{
  Illustration: ComponentType<{ size: number }>;
  title: string;
  message: string;
}>;

const MAX_ILLUSTRATION_SIZE = 260;
const ILLUSTRATION_HEIGHT_RATIO = 0.3;

/** `children` are the actions. */
export function EmptyState({ Illustration, title, message, children }: EmptyStateProps): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.container}>
      <View aria-hidden>
        <Illustration size={Math.min(MAX_ILLUSTRATION_SIZE, height * ILLUSTRATION_HEIGHT_RATIO)} />
      </View>
      <ThemedText role="heading" variant="title" isCentered>
        {title}
      </ThemedText>
      <View aria-hidden style={styles.rule}>
        <OrnamentRule color={colors.ornament} />
      </View>
      <ThemedText color="textSecondary" isCentered>
        {message}
      </ThemedText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: "100%",
    maxWidth: 320,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingBottom: spacing.xxl
  },
  rule: { width: 160, height: 16, marginBottom: spacing.xs },
  actions: { alignSelf: "stretch", marginTop: spacing.lg }
});
