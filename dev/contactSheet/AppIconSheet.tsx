import { type ReactNode, useId } from "react";
import { StyleSheet, View } from "react-native";
import { G, Mask, Path, Rect, Svg } from "react-native-svg";

import {
  WREN_BEAK_PATH,
  WREN_EYE_PATH,
  WREN_EYEBROW_PATH,
  WREN_LEGS_PATH,
  WREN_OUTLINE_PATH,
  WREN_TAIL_BARS_PATH,
  WREN_WING_PATH
} from "../../src/artwork/identity/parts/wrenPaths";
import { WREN_MARK_VIEW_BOX, WrenMark } from "../../src/artwork/identity/WrenMark";
import { RoundStroke } from "../../src/artwork/motifs/RoundStroke";
import { colors } from "../../src/theme/theme";

const ICON_SIDE = 1024;
const ICON_MARK_SIZE = 800;
/** Keeps the mark inside Android's safe zone, a central circle 61% as wide as the icon. */
const ADAPTIVE_MARK_SIZE = 580;

/** Android's themed icons use only the alpha channel, so the details are cut out. */
function WrenSilhouette({ size }: { size: number }): ReactNode {
  const maskId = useId();
  return (
    <Svg width={size} height={size} viewBox={WREN_MARK_VIEW_BOX}>
      <Mask id={maskId}>
        <Rect x={-100} y={-100} width={200} height={200} fill="white" />
        <Path d={WREN_EYE_PATH + WREN_EYEBROW_PATH + WREN_TAIL_BARS_PATH} stroke="black" />
        <RoundStroke d={WREN_WING_PATH} stroke="black" strokeWidth={7} />
      </Mask>
      <G mask={`url(#${maskId})`}>
        <Path d={WREN_OUTLINE_PATH + WREN_BEAK_PATH} />
        <RoundStroke d={WREN_LEGS_PATH} stroke="black" strokeWidth={5} />
      </G>
      <Path d={WREN_WING_PATH} />
    </Svg>
  );
}

const ICONS_BY_FILE_NAME: Record<string, { mark: ReactNode; backgroundColor?: string }> = {
  "icon.png": { mark: <WrenMark size={ICON_MARK_SIZE} />, backgroundColor: colors.background },
  "adaptive-foreground.png": { mark: <WrenMark size={ADAPTIVE_MARK_SIZE} /> },
  "adaptive-monochrome.png": { mark: <WrenSilhouette size={ADAPTIVE_MARK_SIZE} /> },
  "splash.png": { mark: <WrenMark size={ICON_SIDE} /> }
};

/** One figure per file in assets/icons, labeled with the file's name. */
export function AppIconSheet(): ReactNode {
  return Object.entries(ICONS_BY_FILE_NAME).map(([fileName, { mark, backgroundColor }]) => (
    <View
      key={fileName}
      role="figure"
      aria-label={fileName}
      style={[styles.icon, { backgroundColor }]}
    >
      {mark}
    </View>
  ));
}

const styles = StyleSheet.create({
  icon: { width: ICON_SIDE, height: ICON_SIDE, alignItems: "center", justifyContent: "center" }
});
