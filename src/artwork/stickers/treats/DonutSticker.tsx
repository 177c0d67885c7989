import type { ReactNode } from "react";
import { Circle, Path } from "react-native-svg";

import type { StickerArtProps } from "../../../types/artwork";
import { RoundStroke } from "../../motifs/RoundStroke";
import { repeatPath } from "../../paths/repeatPath";

const ICING_PATH =
  "M0-86C30-88 44-72 58-62C76-52 86-30 84-8C82 8 88 22 76 34C66 44 64 62 46 62C32 62 28 80 10 76C-4 72-14 68-28 72C-48 76-50 54-62 46C-80 36-76 20-82 6C-90-14-80-40-66-54C-50-72-30-86 0-86ZM0-36C-14-38-20-28-28-22C-38-12-32-2-33 8C-30 24-14 30 0 30C16 30 32 22 33 6C32-4 38-14 28-24C20-30 14-36 0-36Z";
const ICING_HIGHLIGHT_PATH = "M-70-18Q-64-52-32-68";
const SPRINKLE_PATH = "M-5 0H5";

const WHITE_SPRINKLE_PLACEMENTS = [
  { x: -4, y: -68, rotation: 20 },
  { x: 62, y: -18, rotation: 70 },
  { x: -52, y: 22, rotation: 50 },
  { x: 18, y: 54, rotation: -30 },
  { x: -40, y: -38, rotation: -50 }
];
const COOL_SPRINKLE_PLACEMENTS = [
  { x: 28, y: -60, rotation: -40 },
  { x: 58, y: 22, rotation: -20 },
  { x: -30, y: 52, rotation: 10 },
  { x: -54, y: -6, rotation: -70 }
];
const WARM_SPRINKLE_PLACEMENTS = [
  { x: 48, y: -42, rotation: 30 },
  { x: 40, y: 42, rotation: 70 },
  { x: -8, y: 48, rotation: 60 },
  { x: -16, y: -50, rotation: -15 }
];

export function DonutSticker({ colors }: StickerArtProps): ReactNode {
  return (
    <>
      <Circle r={59} fill="none" stroke={colors.amber.dark} strokeWidth={68} />
      <Circle cx={-2} cy={-3} r={58} fill="none" stroke={colors.amber.base} strokeWidth={60} />
      <Path d={ICING_PATH} fill={colors.red.light} fillRule="evenodd" />
      <RoundStroke d={ICING_HIGHLIGHT_PATH} stroke={colors.red.pale} strokeWidth={7} />
      <RoundStroke
        d={repeatPath(SPRINKLE_PATH, WHITE_SPRINKLE_PLACEMENTS)}
        stroke={colors.white}
        strokeWidth={5.5}
      />
      <RoundStroke
        d={repeatPath(SPRINKLE_PATH, COOL_SPRINKLE_PLACEMENTS)}
        stroke={colors.foliage.dark}
        strokeWidth={5.5}
      />
      <RoundStroke
        d={repeatPath(SPRINKLE_PATH, WARM_SPRINKLE_PLACEMENTS)}
        stroke={colors.red.deep}
        strokeWidth={5.5}
      />
    </>
  );
}
