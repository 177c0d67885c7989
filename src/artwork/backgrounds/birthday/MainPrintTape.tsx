import type { ReactNode } from "react";
import { G } from "react-native-svg";

import { getMainPrintPlacement } from "./getMainPrintPlacement";
import type { BackdropProps } from "../../../types/artwork";
import { WashiTape } from "../../motifs/party/WashiTape";
import { formatTransform } from "../../paths/placement";

/** Tape on the top edge and one corner of the main print. */
export function MainPrintTape({ colors, layout }: BackdropProps): ReactNode {
  return (
    <G transform={formatTransform(getMainPrintPlacement(layout))}>
      <WashiTape placement={{ x: 6, y: -220, rotation: 3 }} ramp={colors.gold} />
      <WashiTape placement={{ x: 200, y: 252, rotation: -40, scale: 0.85 }} ramp={colors.petal} />
    </G>
  );
}
