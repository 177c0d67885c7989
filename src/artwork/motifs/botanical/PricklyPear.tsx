import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import { Blossoms } from "./Blossoms";
import type { ArtColors } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import { createLimeRamp } from "../../derivedRamps";
import { formatTransform, type Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { RoundStroke } from "../RoundStroke";

type PricklyPearProps = { placement: Placement; colors: ArtColors };

const PAD_PATH = "M-12 4C-44-24-44-84 0-86C44-84 44-24 12 4Z";
const PAD_SHADE_PATH = "M0-86C44-84 44-24 12 4H2C28-26 30-70 0-86Z";
const SPINES_PATH = "M-16-62l-2-5M4-68v-5M20-52l2-5M-2-46v-5M-20-38l-2-5M14-28l2-5M-5-20v-5";
const PAD_PLACEMENTS = [
  { x: -18, y: -76, rotation: -28, scale: 0.7 },
  { x: 22, y: -74, rotation: 34, scale: 0.54 },
  { x: 0, y: 0 }
];
const FLOWER_PLACEMENTS = [
  { x: -42, y: -132, scale: 0.18 },
  { x: 48, y: -114, scale: 0.13 }
];

/** A flowering cactus of three pads, 125 wide and 150 tall, rising from the origin. */
export function PricklyPear({ placement, colors }: PricklyPearProps): ReactNode {
  const foliage = createLimeRamp(colors);
  return (
    <G transform={formatTransform(placement)}>
      <Path
        d={repeatPath(PAD_PATH, PAD_PLACEMENTS)}
        fill={mixColors(foliage.base, foliage.light, 0.35)}
      />
      <Path d={repeatPath(PAD_SHADE_PATH, PAD_PLACEMENTS)} fill={foliage.dark} fillOpacity={0.6} />
      <RoundStroke
        d={repeatPath(SPINES_PATH, PAD_PLACEMENTS)}
        stroke={colors.white}
        strokeWidth={2.2}
      />
      <Blossoms placements={FLOWER_PLACEMENTS} ramp={colors.petal} colors={colors} />
    </G>
  );
}
