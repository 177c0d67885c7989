import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radii, spacing } from "../../../theme/theme";
import type { Scene } from "../../../types/scene";
import { ThemedText } from "../../controls/ThemedText";

/** A placeholder on an empty blank canvas. It is outside the scene, so no file contains it. */
export function BlankCardHint({ scene }: { scene: Scene }): ReactNode {
  const isEmpty =
    scene.designId === null &&
    scene.photo === null &&
    scene.textBlocks.length === 0 &&
    scene.stickers.length === 0;
  return (
    isEmpty && (
      <View style={[styles.hint, { borderColor: scene.palette.primary }]}>
        <ThemedText variant="label" isCentered isCompact style={{ color: scene.palette.text }}>
          Your words go here
        </ThemedText>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  hint: {
    position: "absolute",
    top: "34%",
    bottom: "34%",
    left: "14%",
    right: "14%",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderStyle: "dashed"
  }
});
