import type { ReactNode } from "react";
import { Path, Rect } from "react-native-svg";

import type { StickerArtProps } from "../../../types/artwork";
import { RoundStroke } from "../../motifs/RoundStroke";
import { repeatPath } from "../../paths/repeatPath";
import { HEART_PATH } from "../../paths/shapes";

const GLASS_PATH =
  "M-44-66H44V-54C44-44 66-42 66-18V70Q66 94 42 94H-42Q-66 94-66 70V-18C-66-42-44-44-44-54Z";
const GLASS_HIGHLIGHT_PATH = "M-44-30Q-55-24-55-10V4";
const LID_RIDGES_PATH = "M-38-87V-73M-23-87V-73M-8-87V-73M8-87V-73M23-87V-73M38-87V-73";
const TWINE_PATH = "M-46-57H46C60-84 86-72 74-60Q64-53 46-57C70-56 82-46 84-30M46-57Q68-44 70-24";

const LARGE_HEART_PLACEMENTS = [
  { x: -28, y: 64, scale: 2.7, rotation: -18 },
  { x: 26, y: 26, scale: 2.8, rotation: 16 }
];
const MEDIUM_HEART_PLACEMENTS = [
  { x: 30, y: 70, scale: 2, rotation: 14 },
  { x: -8, y: -14, scale: 1.9, rotation: -8 }
];
const SMALL_HEART_PLACEMENTS = [
  { x: -28, y: 22, scale: 2, rotation: -24 },
  { x: 36, y: -16, scale: 1.4, rotation: 22 }
];

export function HeartJarSticker({ colors }: StickerArtProps): ReactNode {
  return (
    <>
      <Path
        d={GLASS_PATH}
        fill={colors.foliage.pale}
        stroke={colors.foliage.light}
        strokeWidth={4}
      />
      <Path d={repeatPath(HEART_PATH, LARGE_HEART_PLACEMENTS)} fill={colors.red.base} />
      <Path d={repeatPath(HEART_PATH, MEDIUM_HEART_PLACEMENTS)} fill={colors.amber.base} />
      <Path d={repeatPath(HEART_PATH, SMALL_HEART_PLACEMENTS)} fill={colors.red.light} />
      <RoundStroke d={GLASS_HIGHLIGHT_PATH} stroke={colors.white} strokeWidth={6} />
      <Rect x={-52} y={-95} width={104} height={30} rx={8} fill={colors.amber.base} />
      <RoundStroke d={LID_RIDGES_PATH} stroke={colors.amber.dark} strokeWidth={3} />
      <RoundStroke d={TWINE_PATH} stroke={colors.red.dark} strokeWidth={4.5} />
    </>
  );
}
