import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import { formatTransform, type Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";

type SidewalkProps = { placement: Placement; colors: ArtColors };

export const SIDEWALK_HEIGHT = 56;

const COBBLE_PATH = "M-11 0Q-11-4-6-4H6Q11-4 11 0Q11 4 6 4H-6Q-11 4-11 0Z";
const COBBLE_COUNT = 68;

/** Paving, a curb and cobbles, 1040 wide, with the center of the top edge at the origin. */
export function Sidewalk({ placement, colors }: SidewalkProps): ReactNode {
  const { foliage, gold } = colors;
  const cobbles = Array.from({ length: COBBLE_COUNT }, (_, index) => ({
    x: 15 * index - 505,
    y: index % 2 === 0 ? 41 : 53
  }));
  return (
    <G transform={formatTransform(placement)}>
      <Path d="M-520 20H520V60H-520Z" fill={foliage.deep} />
      <Path d={repeatPath(COBBLE_PATH, cobbles)} fill={foliage.dark} />
      <Path d="M-520 0H520V28H-520Z" fill={mixColors(gold.pale, foliage.light, 0.25)} />
      <Path d="M-520 29H520" stroke={foliage.light} strokeWidth={7} strokeDasharray="58 2" />
    </G>
  );
}
