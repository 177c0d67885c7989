import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { PrintPageView } from "./PrintPageView";
import { PRINT_LAYOUTS } from "../../data/printLayouts";
import { buildPrintPage } from "../../services/print/buildPrintPage";
import { breakBeforeLastWord } from "../../services/text/phrases";
import { colors, shadows, spacing } from "../../theme/theme";
import type { PrintOptions } from "../../types/export";
import { OptionTile } from "../controls/OptionTile";
import { ThemedText } from "../controls/ThemedText";

const MINIATURE_WIDTH = 42;

type PrintLayoutTileProps = { options: PrintOptions; isSelected: boolean; onPress: () => void };

export function PrintLayoutTile({ options, isSelected, onPress }: PrintLayoutTileProps): ReactNode {
  const { name, cardsPerSheet } = PRINT_LAYOUTS[options.layoutKey];
  const areaColors =
    options.layoutKey === "folded"
      ? [colors.action, colors.inset]
      : Array<string>(cardsPerSheet).fill(colors.action);
  return (
    <OptionTile label={name} isSelected={isSelected} onPress={onPress} style={styles.tile}>
      <View style={styles.miniatureArea}>
        <View style={shadows.control}>
          <PrintPageView
            page={buildPrintPage(options, areaColors)}
            width={MINIATURE_WIDTH}
            renderContent={(backgroundColor) => <View style={[styles.area, { backgroundColor }]} />}
          />
        </View>
      </View>
      <ThemedText variant="caption" isCentered isCompact>
        {breakBeforeLastWord(name)}
      </ThemedText>
    </OptionTile>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: spacing.xs, paddingVertical: spacing.sm },
  miniatureArea: { height: MINIATURE_WIDTH * Math.SQRT2, justifyContent: "center" },
  area: { flex: 1, borderWidth: 0.5, borderColor: colors.paper }
});
