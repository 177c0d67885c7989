import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { StickerArtProps } from "../../../types/artwork";
import { RoundStroke } from "../../motifs/RoundStroke";
import { repeatPath } from "../../paths/repeatPath";
import { HEART_PATH } from "../../paths/shapes";

const MOUTH_PATH = "M-88 0Q0-40 88 0Q0 44-88 0Z";
const UPPER_LIP_PATH =
  "M-96 0C-68-14-48-52-24-52C-12-52-6-42 0-42C6-42 12-52 24-52C48-52 68-14 96 0C60 2 42-12 24-10C12-9 8-4 0-4C-8-4-12-9-24-10C-42-12-60 2-96 0Z";
const LOWER_LIP_PATH =
  "M-96 0C-56 0-36 12 0 11C36 12 56 0 96 0C72 22 52 60 0 60C-52 60-72 22-96 0Z";
const CREASES_PATH = "M6 20Q9 34 6 48M24 19Q29 30 26 42M43 16Q48 24 46 33";
const GLOSS_PATH =
  "M-52 20C-38 22-22 24-12 28C-6 34-12 42-22 41C-36 38-48 30-52 20ZM-54-22C-44-34-32-46-20-41C-18-34-38-32-54-22Z";

const SMALL_HEART_PLACEMENTS = [
  { x: 62, y: -68, scale: 2, rotation: 16 },
  { x: -66, y: -56, scale: 1.3, rotation: -20 },
  { x: 72, y: 68, scale: 1.3, rotation: 12 }
];

export function KissSticker({ colors }: StickerArtProps): ReactNode {
  const ramp = colors.red;
  return (
    <>
      <G transform="translate(0 14) rotate(-12)">
        <Path d={MOUTH_PATH} fill={ramp.deep} />
        <Path d={UPPER_LIP_PATH} fill={ramp.dark} />
        <Path d={LOWER_LIP_PATH} fill={ramp.base} />
        <RoundStroke d={CREASES_PATH} stroke={ramp.dark} strokeWidth={2.5} />
        <Path d={GLOSS_PATH} fill={ramp.light} />
      </G>
      <Path d={repeatPath(HEART_PATH, SMALL_HEART_PLACEMENTS)} fill={colors.amber.base} />
    </>
  );
}
