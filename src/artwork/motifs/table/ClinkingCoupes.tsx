import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import { ChampagneBubbles } from "./ChampagneBubbles";
import { ChampagneCoupe } from "./ChampagneCoupe";
import type { ArtColors } from "../../../types/artwork";
import { formatTransform, type Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { SPARKLE_PATH } from "../../paths/shapes";

type ClinkingCoupesProps = { placement: Placement; colors: ArtColors };

const BUBBLES: readonly Placement[] = [
  { x: -128, y: -342, scale: 0.6 },
  { x: -84, y: -326, scale: 0.9 },
  { x: -100, y: -372, scale: 1.3 },
  { x: -56, y: -356, scale: 0.5 },
  { x: -52, y: -404, scale: 0.9 },
  { x: -20, y: -446, scale: 0.5 },
  { x: 16, y: -418, scale: 1.4 },
  { x: 56, y: -378, scale: 0.6 },
  { x: 66, y: -322, scale: 0.6 },
  { x: 104, y: -348, scale: 1.2 },
  { x: 96, y: -396, scale: 0.4 },
  { x: 146, y: -342, scale: 0.45 }
];
const SPARKLES: readonly Placement[] = [
  { x: 0, y: -326, scale: 3.8 },
  { x: 62, y: -424, scale: 1.2 },
  { x: -18, y: -384, scale: 0.8 }
];

/** Two coupes that touch at the rim, 400 wide and 455 tall with bubbles, above the origin. */
export function ClinkingCoupes({ placement, colors }: ClinkingCoupesProps): ReactNode {
  return (
    <G transform={formatTransform(placement)}>
      <ChampagneCoupe placement={{ x: -162, y: 0, rotation: 12 }} colors={colors} />
      <ChampagneCoupe
        placement={{ x: 162, y: 0, rotation: -12, isMirrored: true }}
        colors={colors}
      />
      <ChampagneBubbles placements={BUBBLES} ramp={colors.gold} />
      <Path d={repeatPath(SPARKLE_PATH, SPARKLES)} fill={colors.white} />
    </G>
  );
}
