import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { stickerGroups, stickers } from "../../../data/stickers";
import { radii, spacing } from "../../../theme/theme";
import type { Palette } from "../../../types/catalog";
import { StickerImage } from "../../canvas/StickerImage";
import { ChipGroup } from "../../controls/ChipGroup";
import { Touchable } from "../../controls/Touchable";

const GROUP_OPTIONS = stickerGroups.map(({ id, name }) => ({ value: id, label: name }));

export function StickerPicker({
  palette,
  onAdd
}: {
  palette: Palette;
  onAdd: (stickerId: string) => void;
}): ReactNode {
  const [groupId, setGroupId] = useState(stickerGroups[0]?.id ?? "");
  return (
    <>
      <ChipGroup
        label="Sticker group"
        options={GROUP_OPTIONS}
        value={groupId}
        onChange={setGroupId}
      />
      <View style={styles.grid}>
        {stickers
          .filter((sticker) => sticker.groupId === groupId)
          .map(({ id, name }) => (
            <Touchable
              key={id}
              label={`Add ${name} sticker`}
              onPress={() => onAdd(id)}
              style={[styles.tile, { backgroundColor: palette.background }]}
            >
              <View style={styles.image}>
                <StickerImage stickerId={id} palette={palette} />
              </View>
            </Touchable>
          ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tile: { flexGrow: 1, flexBasis: "21%", height: 56, alignItems: "center", borderRadius: radii.md },
  image: { width: 48, height: 48 }
});
