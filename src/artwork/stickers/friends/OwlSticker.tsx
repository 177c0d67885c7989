import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { StickerArtProps } from "../../../types/artwork";
import { Leaves } from "../../motifs/botanical/Leaves";
import { RoundStroke } from "../../motifs/RoundStroke";
import { buildSymmetricPath, repeatPath } from "../../paths/repeatPath";
import { buildCirclePath } from "../../paths/shapes";

const BRANCH_PATH = "M-86 88Q0 80 86 84";
const BODY_PATH =
  "M-58-92Q-42-78-26-78Q0-84 26-78Q42-78 58-92Q66-72 60-54C74-20 72 80 0 80C-72 80-74-20-60-54Q-66-72-58-92Z";
const BELLY_PATH = "M0 0C50 0 54 78 0 78C-54 78-50 0 0 0Z";
const FEATHER_PATH = "M-7 0Q0 10 7 0";
const WING_PATH = "M60-16C82 4 76 48 50 68C36 44 38 4 60-16Z";
const FACE_PATH = "M0-52C14-74 56-66 56-32C56-4 20 4 0-8C-20 4-56-4-56-32C-56-66-14-74 0-52Z";
const BEAK_PATH = "M-9-20Q0-28 9-20Q6-8 0-1Q-6-8-9-20Z";
const TOES_PATH = "M13 77V88M21 76V89M29 75V87";

const LEAF_PLACEMENTS = [
  { x: 66, y: 82, scale: 0.44, rotation: 28 },
  { x: -68, y: 86, scale: 0.4, rotation: -36 }
];
const FEATHER_PLACEMENTS = [
  { x: -11, y: 22 },
  { x: 11, y: 22 },
  { x: -21, y: 38 },
  { x: 0, y: 38 },
  { x: 21, y: 38 },
  { x: -11, y: 54 },
  { x: 11, y: 54 }
];
const EYE_GLINT_PLACEMENTS = [
  { x: -28, y: -37 },
  { x: 20, y: -37 }
];

export function OwlSticker({ colors }: StickerArtProps): ReactNode {
  const eyePath = buildCirclePath(26, -33, 19);
  const pupilPath = buildCirclePath(24, -33, 11.5);
  return (
    <>
      <RoundStroke d={BRANCH_PATH} stroke={colors.gold.deep} strokeWidth={8} />
      <Leaves placements={LEAF_PLACEMENTS} ramp={colors.foliage} />
      <Path d={BODY_PATH} fill={colors.petal.base} />
      <Path d={BELLY_PATH} fill={colors.petal.pale} />
      <RoundStroke
        d={repeatPath(FEATHER_PATH, FEATHER_PLACEMENTS)}
        stroke={colors.petal.base}
        strokeWidth={3}
      />
      <Path d={buildSymmetricPath(WING_PATH)} fill={colors.petal.deep} />
      <Path d={FACE_PATH} fill={colors.gold.pale} />
      <Path d={buildSymmetricPath(eyePath)} fill={colors.white} />
      <Path d={buildSymmetricPath(pupilPath)} fill={colors.black} />
      <Path d={repeatPath(buildCirclePath(0, 0, 3.6), EYE_GLINT_PLACEMENTS)} fill={colors.white} />
      <Path d={BEAK_PATH} fill={colors.gold.dark} />
      <RoundStroke d={buildSymmetricPath(TOES_PATH)} stroke={colors.gold.base} strokeWidth={6} />
    </>
  );
}
