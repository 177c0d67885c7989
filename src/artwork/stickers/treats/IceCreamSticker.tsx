import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { StickerArtProps } from "../../../types/artwork";
import { RoundStroke } from "../../motifs/RoundStroke";
import { repeatPath } from "../../paths/repeatPath";
import { buildCirclePath, SPARKLE_PATH } from "../../paths/shapes";

const CONE_PATH = "M-40 12H40L5 94Q0 102-5 94Z";
const WAFFLE_PATH = "M-30 30L16 64M-8 22L24 46M-17 62L8 81M30 30L-16 64M8 22L-24 46M17 62L-8 81";
const LOWER_SCOOP_PATH =
  "M-46 4C-54-58 54-58 46 4C60 14 48 30 34 24Q24 34 12 26C10 44-8 44-8 27Q-22 34-32 24C-48 30-60 14-46 4Z";
const LOWER_SCOOP_SHADE_PATH =
  "M-40-22H40Q48-10 46 4C60 14 48 30 34 24Q42 14 32 6Q34-4 28-10Q-10 0-40-22Z";
const UPPER_SCOOP_PATH =
  "M-42-42C-48-108 48-108 42-42C54-32 44-16 30-22Q20-12 8-20Q-4-10-14-20Q-24-14-31-22C-44-16-54-32-42-42Z";
const UPPER_SCOOP_SHADE_PATH = "M18-88Q44-76 42-42C54-32 44-16 30-22Q36-32 28-40Q34-66 18-88Z";
const SCOOP_HIGHLIGHT_PATH = "M-30-56Q-28-74-12-80";
const SPRINKLES_PATH = "M2-70L8-66M-12-54L-6-58M12-48L17-52M-26-36L-20-34M-2-36L4-33";

const CHOCOLATE_CHIP_PLACEMENTS = [
  { x: -30, y: 6 },
  { x: -12, y: 12, scale: 0.8 },
  { x: 6, y: 4 },
  { x: 22, y: 14, scale: 0.9 }
];
const GLINT_PLACEMENTS = [
  { x: -66, y: -52, scale: 1.7 },
  { x: 66, y: 38, scale: 1.4 }
];

export function IceCreamSticker({ colors }: StickerArtProps): ReactNode {
  const ramp = colors.red;
  return (
    <>
      <G transform="rotate(14)">
        <Path d={CONE_PATH} fill={colors.amber.base} />
        <RoundStroke
          d={WAFFLE_PATH}
          stroke={colors.amber.deep}
          strokeWidth={2.5}
          strokeOpacity={0.6}
        />
        <Path d={LOWER_SCOOP_PATH} fill={colors.foliage.light} />
        <Path d={LOWER_SCOOP_SHADE_PATH} fill={colors.foliage.base} />
        <Path d={UPPER_SCOOP_PATH} fill={ramp.light} />
        <Path d={UPPER_SCOOP_SHADE_PATH} fill={ramp.base} />
        <RoundStroke d={SCOOP_HIGHLIGHT_PATH} stroke={ramp.pale} strokeWidth={6} />
        <RoundStroke d={SPRINKLES_PATH} stroke={colors.white} strokeWidth={3.6} />
        <Path
          d={repeatPath(buildCirclePath(0, 0, 3), CHOCOLATE_CHIP_PLACEMENTS)}
          fill={colors.foliage.deep}
        />
      </G>
      <Path d={repeatPath(SPARKLE_PATH, GLINT_PLACEMENTS)} fill={colors.amber.base} />
    </>
  );
}
