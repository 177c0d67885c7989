import type { ReactNode } from "react";
import { Ellipse, G, Path } from "react-native-svg";

import type { StickerArtProps } from "../../../types/artwork";
import { RoundStroke } from "../../motifs/RoundStroke";
import { repeatPath } from "../../paths/repeatPath";
import { buildCirclePath, SPARKLE_PATH } from "../../paths/shapes";

const CONE_PATH = "M-40 0H40L4 104Q0 110-4 104Z";
const CONE_STRIPES_PATH =
  "M-35 14Q0 36 35 14L29 32Q0 50-29 32ZM-23 49Q0 64 23 49L17 66Q0 77-17 66ZM-12 82Q0 90 12 82L7 96Q0 100-7 96Z";
const CONE_SHADE_PATH = "M20 0H40L4 104L0 107Z";
const UPPER_STREAMER_PATH = "M-20 4C-4-20-2-44-20-48C-36-50-34-28-18-34C0-42 2-68-8-88";
const MIDDLE_STREAMER_PATH = "M-12 14C10-2 4-24 24-28C48-30 30-58 52-60C66-62 68-70 70-82";
const LOWER_STREAMER_PATH = "M0 22C24 6 52 4 56 22C58 38 36 36 44 20C52 6 72 4 90 14";
const CONFETTI_PATH = "M-7-4H7V4H-7Z";

const CONFETTI_PLACEMENTS = [
  { x: 24, y: -72, scale: 1.2, rotation: 30 },
  { x: 76, y: 52, scale: 1.2, rotation: -30 },
  { x: -56, y: -62, scale: 1.1, rotation: 60 }
];
const DOT_PLACEMENTS = [
  { x: 50, y: -14 },
  { x: 36, y: 60 },
  { x: -44, y: -86, scale: 0.8 },
  { x: 90, y: -56, scale: 0.8 }
];
const GLINT_PLACEMENTS = [
  { x: 78, y: -24, scale: 1.5 },
  { x: -66, y: -32, scale: 1.1 }
];

export function PartyPopperSticker({ colors }: StickerArtProps): ReactNode {
  return (
    <>
      <G transform="translate(-12 14) rotate(44)">
        <Path d={CONE_PATH} fill={colors.gold.base} />
        <Path d={CONE_STRIPES_PATH} fill={colors.petal.base} />
        <Path d={CONE_SHADE_PATH} fill={colors.black} fillOpacity={0.14} />
        <Ellipse
          rx={40}
          ry={14}
          fill={colors.gold.deep}
          stroke={colors.gold.light}
          strokeWidth={5}
        />
      </G>
      <RoundStroke d={UPPER_STREAMER_PATH} stroke={colors.foliage.base} strokeWidth={7} />
      <RoundStroke d={MIDDLE_STREAMER_PATH} stroke={colors.petal.base} strokeWidth={7} />
      <RoundStroke d={LOWER_STREAMER_PATH} stroke={colors.gold.base} strokeWidth={7} />
      <Path d={repeatPath(CONFETTI_PATH, CONFETTI_PLACEMENTS)} fill={colors.petal.light} />
      <Path d={repeatPath(buildCirclePath(0, 0, 6), DOT_PLACEMENTS)} fill={colors.foliage.light} />
      <Path d={repeatPath(SPARKLE_PATH, GLINT_PLACEMENTS)} fill={colors.gold.base} />
    </>
  );
}
