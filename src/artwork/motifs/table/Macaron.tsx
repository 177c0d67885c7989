import type { ReactNode } from "react";
import { G, Path, Rect } from "react-native-svg";

import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { formatTransform, type Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { RoundStroke } from "../RoundStroke";

type MacaronProps = { placement: Placement; ramp: ColorRamp; colors: ArtColors };

const SHELLS_PATH =
  "M-68-10C-70-28-40-32 0-32C40-32 70-28 68-10ZM-68 10C-70 28-40 32 0 32C40 32 70 28 68 10Z";
const RUFFLE_PATH = "M-66 0Q-60 3-55 0T-44 0T-33 0T-22 0T-11 0T0 0T11 0T22 0T33 0T44 0T55 0T66 0";
const HIGHLIGHT_PATH = "M-52-20Q-40-26-14-26";

const RUFFLE_PLACEMENTS = [
  { x: 0, y: -9 },
  { x: 0, y: 9 }
];

/** A macaron in side view, 140 wide and 64 tall, centered on the origin. */
export function Macaron({ placement, ramp, colors }: MacaronProps): ReactNode {
  return (
    <G transform={formatTransform(placement)}>
      <Rect x={-64} y={-8} width={128} height={16} rx={8} fill={colors.white} />
      <Path d={SHELLS_PATH} fill={ramp.base} />
      <RoundStroke
        d={repeatPath(RUFFLE_PATH, RUFFLE_PLACEMENTS)}
        stroke={ramp.dark}
        strokeWidth={6}
      />
      <RoundStroke d={HIGHLIGHT_PATH} stroke={ramp.light} strokeWidth={4.5} />
    </G>
  );
}
