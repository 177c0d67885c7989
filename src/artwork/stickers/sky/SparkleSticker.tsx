import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { StickerArtProps } from "../../../types/artwork";
import { repeatPath } from "../../paths/repeatPath";
import { buildCirclePath, SPARKLE_PATH } from "../../paths/shapes";

const LIT_FACETS_PATH = "M0-10V0H-10Q-1.6-1.6 0-10Z";
const SHADED_FACETS_PATH = "M0 10V0H10Q1.6 1.6 0 10Z";

const SPARKLE_PLACEMENTS = [
  { x: -14, y: 8, scale: 8.2 },
  { x: 60, y: -60, scale: 3.5 },
  { x: 64, y: 62, scale: 2.5 }
];
const SMALL_SPARKLE_PLACEMENTS = [
  { x: -66, y: -60, scale: 1.7 },
  { x: -68, y: 68, scale: 1.1 }
];
const DOT_PLACEMENTS = [
  { x: 18, y: -82 },
  { x: 86, y: 16 },
  { x: 26, y: 84, scale: 0.8 }
];

export function SparkleSticker({ colors }: StickerArtProps): ReactNode {
  return (
    <>
      <Path d={repeatPath(SPARKLE_PATH, SPARKLE_PLACEMENTS)} fill={colors.amber.base} />
      <Path d={repeatPath(LIT_FACETS_PATH, SPARKLE_PLACEMENTS)} fill={colors.amber.light} />
      <Path d={repeatPath(SHADED_FACETS_PATH, SPARKLE_PLACEMENTS)} fill={colors.amber.dark} />
      <Path d={repeatPath(SPARKLE_PATH, SMALL_SPARKLE_PLACEMENTS)} fill={colors.petal.light} />
      <Path d={repeatPath(buildCirclePath(0, 0, 4.5), DOT_PLACEMENTS)} fill={colors.petal.base} />
    </>
  );
}
