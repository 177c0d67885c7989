import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { parseListParameter } from "./buildSheetCells";
import { StickerImage } from "../../src/components/canvas/StickerImage";
import { getPalette, palettes } from "../../src/data/palettes";
import { stickers } from "../../src/data/stickers";
import { spacing } from "../../src/theme/theme";

export function StickerSheet({ query }: { query: URLSearchParams }): ReactNode {
  const paletteIds = parseListParameter(
    query.get("palette") ?? "all",
    palettes.map(({ id }) => id)
  );
  const stickerIds = parseListParameter(
    query.get("sticker") ?? "all",
    stickers.map(({ id }) => id)
  );
  const side = Number(query.get("width") ?? 110);
  const width = Number(query.get("columns") ?? 12) * (side + spacing.lg) + spacing.lg;
  return paletteIds.map(getPalette).map((palette) => (
    <View key={palette.id} style={[styles.sheet, { width, backgroundColor: palette.background }]}>
      {stickerIds.map((stickerId) => (
        <View
          key={stickerId}
          role="figure"
          aria-label={stickerId}
          style={{ width: side, height: side }}
        >
          <StickerImage stickerId={stickerId} palette={palette} />
        </View>
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  sheet: { flexDirection: "row", flexWrap: "wrap", gap: spacing.lg, padding: spacing.lg }
});
