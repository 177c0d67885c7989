import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Rect } from "react-native-svg";

import { CardSvg } from "./CardSvg";
import { getCardSize, getSafeArea } from "../../services/layout/cardDimensions";
import { colors } from "../../theme/theme";
import type { SizeKey } from "../../types/card";

/** Covers a `CardCanvas`. Dark dashes on a light line show on every palette. */
export const SafeMarginGuide = memo(function SafeMarginGuide({
  sizeKey
}: {
  sizeKey: SizeKey;
}): ReactNode {
  const cardSize = getCardSize(sizeKey);
  const safeArea = getSafeArea(cardSize);
  return (
    <View role="img" aria-label="Safe margin guide" style={styles.guide}>
      <CardSvg cardSize={cardSize}>
        <Rect
          {...safeArea}
          fill="none"
          stroke={colors.paper}
          strokeOpacity={0.75}
          strokeWidth={4}
        />
        <Rect
          {...safeArea}
          fill="none"
          stroke={colors.focus}
          strokeWidth={4}
          strokeDasharray="14 12"
        />
      </CardSvg>
    </View>
  );
});

const styles = StyleSheet.create({
  guide: { position: "absolute", inset: 0, pointerEvents: "none" }
});
