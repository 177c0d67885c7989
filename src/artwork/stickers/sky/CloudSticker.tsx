import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { StickerArtProps } from "../../../types/artwork";
import { Cloud } from "../../motifs/sky/Cloud";
import { Raindrops } from "../../motifs/sky/Raindrops";
import { SleepingFace } from "../../motifs/sky/SleepingFace";
import { repeatPath } from "../../paths/repeatPath";
import { HEART_PATH } from "../../paths/shapes";

const RAINDROP_PLACEMENTS = [
  { x: -62, y: 52 },
  { x: 0, y: 54 },
  { x: 62, y: 52 }
];
const HEART_PLACEMENTS = [
  { x: -31, y: 78, scale: 1.4 },
  { x: 31, y: 78, scale: 1.4 }
];

export function CloudSticker({ colors }: StickerArtProps): ReactNode {
  return (
    <>
      <Cloud
        placement={{ x: 0, y: -30, scale: 0.95 }}
        shape="round"
        ramp={colors.foliage}
        colors={colors}
      />
      <SleepingFace
        placement={{ x: 0, y: -20, scale: 0.8 }}
        lineColor={colors.black}
        cheekColor={colors.red.light}
      />
      <Raindrops placements={RAINDROP_PLACEMENTS} ramp={colors.foliage} />
      <Path d={repeatPath(HEART_PATH, HEART_PLACEMENTS)} fill={colors.red.base} />
    </>
  );
}
