import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { TileCaption } from "./TileCaption";
import { colors, radii } from "../../theme/theme";
import { IconBadge } from "../controls/IconBadge";
import { Touchable } from "../controls/Touchable";

/** Stretches to the height of the design beside it. */
export function BlankTile({ width, onPress }: { width: number; onPress: () => void }): ReactNode {
  return (
    <Touchable label="Blank, start from scratch" onPress={onPress} style={[styles.tile, { width }]}>
      <View style={[styles.page, { minHeight: width }]}>
        <IconBadge name="add" />
      </View>
      <TileCaption title="Blank" subtitle="Start from scratch" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { alignSelf: "stretch" },
  page: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.ornament,
    backgroundColor: colors.surface
  }
});
