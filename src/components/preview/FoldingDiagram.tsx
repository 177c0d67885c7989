import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { G, Path, Svg } from "react-native-svg";

import { HEART_PATH } from "../../artwork/paths/shapes";
import { colors, radii, spacing } from "../../theme/theme";
import { ThemedText } from "../controls/ThemedText";

/** Paths in a 72 × 64 box. `heartCenter` marks the card's front. */
const FOLDING_STEPS = [
  {
    caption: "1. Fold the top half back",
    panels: ["M14 2h42v60H14Z"],
    front: "M38 35h15v24H38Z",
    heartCenter: "45.5 47",
    crease: "M8 32h54",
    arrow: "M61 14q11 14 1 30m0-6v6h6"
  },
  {
    caption: "2. Fold the left half back",
    panels: ["M8 18h56v40H8Z"],
    front: "M40 22h20v32H40Z",
    heartCenter: "50 38",
    crease: "M36 13v50",
    arrow: "M20 12q16-15 32 0m0-6v6h-6"
  },
  {
    caption: "3. It opens like a book",
    panels: ["M22 8l34-4v46l-34 4Z", "M22 8l28 7v46l-28-7Z"],
    front: "M26 13l20 5v38l-20-5Z",
    heartCenter: "36 35",
    crease: "",
    arrow: ""
  }
];

export function FoldingDiagram(): ReactNode {
  return (
    <View style={styles.diagram}>
      {FOLDING_STEPS.map(({ caption, panels, front, heartCenter, crease, arrow }) => (
        <View key={caption} style={styles.step}>
          <Svg width={72} height={64} viewBox="0 0 72 64">
            <G strokeWidth={1.2} strokeLinecap="round" strokeLinejoin="round" fill="none">
              {panels.map((panel) => (
                <Path key={panel} d={panel} fill={colors.paper} stroke={colors.textSecondary} />
              ))}
              <Path d={front} fill={colors.action} />
              <Path
                d={HEART_PATH}
                fill={colors.paper}
                transform={`translate(${heartCenter}) scale(0.45)`}
              />
              <Path d={crease} stroke={colors.focus} strokeDasharray="3 3" />
              <Path d={arrow} stroke={colors.notice} strokeWidth={1.6} />
            </G>
          </Svg>
          <ThemedText variant="caption" color="textSecondary" isCentered isCompact>
            {caption}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: {
    flexDirection: "row",
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.background
  },
  step: { flex: 1, alignItems: "center", gap: spacing.xs }
});
