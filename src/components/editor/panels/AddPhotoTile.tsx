import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { colors, radii, sizes, spacing } from "../../../theme/theme";
import { IconBadge } from "../../controls/IconBadge";
import { ThemedText } from "../../controls/ThemedText";
import { Touchable } from "../../controls/Touchable";

export function AddPhotoTile({
  isImporting,
  onPress
}: {
  isImporting: boolean;
  onPress: () => void;
}): ReactNode {
  const label = isImporting ? "Adding your photo…" : "Add photo";
  return (
    <Touchable label={label} aria-busy={isImporting} onPress={onPress} style={styles.tile}>
      {isImporting ? (
        <ActivityIndicator aria-hidden color={colors.focus} style={styles.spinner} />
      ) : (
        <IconBadge name="add" />
      )}
      <ThemedText variant="heading" isCentered>
        {label}
      </ThemedText>
      <ThemedText variant="caption" color="textSecondary" isCentered>
        {"The design makes room for it.\nYour original is never changed."}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: spacing.xs,
    marginVertical: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.ornament,
    backgroundColor: colors.background
  },
  spinner: { height: sizes.touchTarget }
});
