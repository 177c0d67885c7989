import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import { formatTransform, type Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";

type WatermelonWedgeProps = { placement: Placement; colors: ArtColors };

const RIND_PATH = "M-44-76L-50-87Q0-113 50-87L44-76Z";
const PITH_PATH = "M-40-69L-46.5-81Q0-105 46.5-81L40-69Z";
const FLESH_PATH = "M-3-5L-43.5-75.5Q0-98 43.5-75.5L3-5Q0-1-3-5Z";
const PALE_FLESH_PATH = "M-39.5-68.5L-43.5-75.5Q0-98 43.5-75.5L39.5-68.5Q0-90-39.5-68.5Z";
const SIDE_PATH = "M0-3L50-87L55-79L8-2Q4 1 0-3Z";
const SEED_PATH = "M0 4.5C-5-2-2.5-4.5 0-4.5C2.5-4.5 5-2 0 4.5Z";
const SEED_PLACEMENTS = [
  { x: -21, y: -61, rotation: -18 },
  { x: 0, y: -66 },
  { x: 21, y: -61, rotation: 18 },
  { x: -9, y: -47, rotation: -10 },
  { x: 10, y: -46, rotation: 12 },
  { x: 0, y: -29 }
];

/** A watermelon wedge, 105 wide and 100 tall. The origin is its tip and its rind is at the top. */
export function WatermelonWedge({ placement, colors }: WatermelonWedgeProps): ReactNode {
  const flesh = colors.red;
  return (
    <G transform={formatTransform(placement)}>
      <Path d={SIDE_PATH} fill={colors.black} fillOpacity={0.16} />
      <Path d={RIND_PATH} fill={colors.foliage.dark} />
      <Path d={PITH_PATH} fill={colors.foliage.pale} />
      <Path
        d={FLESH_PATH}
        fill={colors.isDark ? flesh.dark : mixColors(flesh.base, flesh.light, 0.3)}
      />
      <Path d={PALE_FLESH_PATH} fill={flesh.light} />
      <Path d={repeatPath(SEED_PATH, SEED_PLACEMENTS)} fill={colors.black} />
    </G>
  );
}
