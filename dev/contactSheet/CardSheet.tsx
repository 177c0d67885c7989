import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { buildSheetCells } from "./buildSheetCells";
import { CardCanvas } from "../../src/components/canvas/CardCanvas";
import { getRectStyle } from "../../src/components/canvas/getRectStyle";
import { resolveDesignLayout } from "../../src/services/layout/resolveLayout";
import { shadows, spacing } from "../../src/theme/theme";
import type { Scene } from "../../src/types/scene";
import { SAMPLE_PHOTO_URI } from "../samples/samplePhoto";

function SlotOutlines({ scene, width }: { scene: Scene; width: number }): ReactNode {
  const { textSlots } = resolveDesignLayout(scene.designId, scene.sizeKey, scene.photo !== null);
  return textSlots.map(({ rect }, index) => (
    <View key={index} style={[getRectStyle(rect, width / scene.width), styles.slot]} />
  ));
}

export function CardSheet({ query }: { query: URLSearchParams }): ReactNode {
  const cells = buildSheetCells(query);
  const width = Number(query.get("width") ?? 300);
  const columnCount = Math.min(Number(query.get("columns") ?? 6), cells.length);
  return (
    <View style={[styles.sheet, { width: columnCount * (width + spacing.lg) + spacing.lg }]}>
      {cells.map(({ label, scene }) => (
        <View key={label} role="figure" aria-label={label} style={shadows.card}>
          <CardCanvas scene={scene} width={width} photoSource={{ uri: SAMPLE_PHOTO_URI }} />
          {query.has("slots") && <SlotOutlines scene={scene} width={width} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.lg,
    padding: spacing.lg
  },
  slot: { borderWidth: 1, borderColor: "magenta" }
});
