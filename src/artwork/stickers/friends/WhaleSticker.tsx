import type { ReactNode } from "react";
import { Circle, Path } from "react-native-svg";

import type { StickerArtProps } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import { RoundStroke } from "../../motifs/RoundStroke";
import { repeatPath } from "../../paths/repeatPath";
import { buildCirclePath } from "../../paths/shapes";

const SPOUT_PATH =
  "M-30-38C-32-60-44-66-54-62C-68-58-72-80-54-82C-38-82-30-66-29-54C-28-76-18-94-2-90C12-84 4-68-6-70C-20-70-26-56-27-38Z";
const BODY_PATH =
  "M-95 26C-95-16-62-34-28-34C18-34 28 14 52 14C62 14 64 2 62-10C44-12 36-28 38-44C52-44 64-38 68-28C74-40 84-44 96-42C98-26 92-14 80-10C86 44 44 82-22 82C-68 82-95 62-95 26Z";
const BELLY_PATH = "M-94 38C-60 54-10 52 30 73Q8 82-22 82C-62 82-88 68-94 38Z";
const BELLY_GROOVES_PATH = "M-80 56Q-50 66-8 66M-62 70Q-40 76-14 75";
const FLIPPER_PATH = "M-12 46C4 38 24 54 28 84C4 86-14 68-12 46Z";
const BACK_HIGHLIGHT_PATH = "M-80 2Q-72-18-48-22";
const SMILE_PATH = "M-78 28Q-68 38-56 33";

const SPOT_PLACEMENTS = [
  { x: -8, y: -14 },
  { x: 4, y: 0, scale: 1.2 },
  { x: -10, y: 2, scale: 0.8 }
];

export function WhaleSticker({ colors }: StickerArtProps): ReactNode {
  return (
    <>
      <Path d={SPOUT_PATH} fill={colors.foliage.light} />
      <Path d={BODY_PATH} fill={mixColors(colors.foliage.base, colors.foliage.light, 0.45)} />
      <Path d={BELLY_PATH} fill={colors.foliage.pale} />
      <RoundStroke d={BELLY_GROOVES_PATH} stroke={colors.foliage.light} strokeWidth={2.5} />
      <Path d={FLIPPER_PATH} fill={colors.foliage.dark} />
      <RoundStroke d={BACK_HIGHLIGHT_PATH} stroke={colors.foliage.pale} strokeWidth={6} />
      <Path
        d={repeatPath(buildCirclePath(0, 0, 3.5), SPOT_PLACEMENTS)}
        fill={colors.foliage.pale}
      />
      <Circle cx={-34} cy={32} r={8} fill={colors.red.light} />
      <Circle cx={-46} cy={18} r={6} fill={colors.black} />
      <Circle cx={-48} cy={16} r={2} fill={colors.white} />
      <RoundStroke d={SMILE_PATH} stroke={colors.black} strokeWidth={3} />
    </>
  );
}
