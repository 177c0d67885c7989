import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors } from "../../../types/artwork";
import { Pears } from "../../motifs/table/Pears";
import { formatTransform, type Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";

const PLATE_PATH = "M-62 0a62 12 0 1 0 124 0a62 12 0 1 0-124 0Z";
const PLATE_PLACEMENTS = [
  { x: -150, y: 12 },
  { x: 150, y: 12 }
];

const PEAR_PLACEMENTS = [
  { x: -168, y: 13, rotation: -8 },
  { x: -130, y: 14, rotation: 12, scale: 0.86 },
  { x: 148, y: 14, rotation: 6 }
];

/** Two plates of pears, 424 wide in all, on both sides of the origin. */
export function SupperPlates({
  placement,
  colors
}: {
  placement: Placement;
  colors: ArtColors;
}): ReactNode {
  const { foliage, white } = colors;

  return (
    <G transform={formatTransform(placement)}>
      <Path d={repeatPath(PLATE_PATH, PLATE_PLACEMENTS)} fill={foliage.base} />
      <Path
        d={repeatPath(
          PLATE_PATH,
          PLATE_PLACEMENTS.map(({ x, y }) => ({ x, y: y - 1, scale: 0.68 }))
        )}
        fill={white}
      />
      <Pears placements={PEAR_PLACEMENTS} colors={colors} />
    </G>
  );
}
