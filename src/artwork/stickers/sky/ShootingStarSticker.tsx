import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { StickerArtProps } from "../../../types/artwork";
import { FacetedStars } from "../../motifs/sky/FacetedStars";
import { repeatPath } from "../../paths/repeatPath";
import { buildCirclePath, SPARKLE_PATH } from "../../paths/shapes";

const UPPER_TRAIL_PATH = "M10-50C-40-34-76 4-94 52C-62 14-28-10 20-24Z";
const MIDDLE_TRAIL_PATH = "M18-30C-30-10-64 34-80 92C-48 44-12 12 34-12Z";
const LOWER_TRAIL_PATH = "M32-18C-2 10-24 46-32 88C-10 52 16 22 52 0Z";

const STAR_PLACEMENTS = [{ x: 36, y: -36, scale: 1.18, rotation: 14 }];
const GLINT_PLACEMENTS = [
  { x: -56, y: -62, scale: 1.7 },
  { x: 52, y: 58, scale: 1.9 },
  { x: 14, y: 84, scale: 0.9 }
];
const DOT_PLACEMENTS = [
  { x: -84, y: -24 },
  { x: 84, y: 34 },
  { x: -22, y: -84 }
];

export function ShootingStarSticker({ colors }: StickerArtProps): ReactNode {
  return (
    <>
      <Path d={UPPER_TRAIL_PATH} fill={colors.petal.base} />
      <Path d={MIDDLE_TRAIL_PATH} fill={colors.amber.light} />
      <Path d={LOWER_TRAIL_PATH} fill={colors.foliage.base} />
      <FacetedStars placements={STAR_PLACEMENTS} ramp={colors.amber} />
      <Path d={repeatPath(SPARKLE_PATH, GLINT_PLACEMENTS)} fill={colors.amber.base} />
      <Path d={repeatPath(buildCirclePath(0, 0, 4), DOT_PLACEMENTS)} fill={colors.petal.light} />
    </>
  );
}
