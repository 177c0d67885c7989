import type { ReactNode } from "react";
import { Circle, Path } from "react-native-svg";

import type { StickerArtProps } from "../../../types/artwork";
import { SleepingMoon } from "../../motifs/sky/SleepingMoon";
import { repeatPath } from "../../paths/repeatPath";
import { SPARKLE_PATH } from "../../paths/shapes";

const STAR_PLACEMENTS = [
  { x: 38, y: -4, scale: 2 },
  { x: 64, y: -38, scale: 1.2 },
  { x: 22, y: -60, scale: 1.2 }
];

export function MoonSticker({ colors }: StickerArtProps): ReactNode {
  return (
    <>
      <Circle r={96} fill={colors.foliage.deep} />
      <SleepingMoon
        placement={{ x: 2, y: 14, scale: 0.72 }}
        capRamp={colors.petal}
        colors={colors}
      />
      <Path d={repeatPath(SPARKLE_PATH, STAR_PLACEMENTS)} fill={colors.amber.light} />
    </>
  );
}
