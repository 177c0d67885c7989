import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { colors, radii, spacing } from "../../../theme/theme";
import { IconBadge } from "../../controls/IconBadge";
import { ThemedText } from "../../controls/ThemedText";
import { Touchable } from "../../controls/Touchable";

export function AddPhotoTile({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <Touchable label="Add photo" onPress={onPress} style={styles.tile}>
      <IconBadge name="add" />
      <ThemedText variant="heading" isCentered>
        Add photo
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
  }
});
