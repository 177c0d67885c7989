import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { StickerArtProps } from "../../../types/artwork";
import { RoundStroke } from "../../motifs/RoundStroke";
import { buildSymmetricPath, repeatPath } from "../../paths/repeatPath";
import { buildCirclePath } from "../../paths/shapes";

const TAIL_PATH = "M2-18C30 0 54 34 76 66L50 64L40 88C24 56 8 26-4-8Z";
const TAIL_STITCHES_PATH = "M14 10Q32 36 44 58";
const LOOP_PATH = "M8-34C28-62 62-84 82-74C98-62 98-4 82 8C62 18 28 2 8-12Z";
const LOOP_OPENING_PATH = "M12-18C40-26 76-18 84-2C72 12 34-2 12-18Z";
const LOOP_SHEEN_PATH = "M26-42C42-60 64-72 76-66C60-64 44-54 26-42Z";
const KNOT_PATH = "M-14-40Q0-46 14-40Q21-22 14-4Q0 1-14-4Q-21-22-14-40Z";
const KNOT_SHEEN_PATH = "M-7-34Q-11-24-8-14";

const DOT_PLACEMENTS = [
  { x: 50, y: -38 },
  { x: 72, y: -50 },
  { x: 80, y: -28 }
];

export function BowSticker({ colors }: StickerArtProps): ReactNode {
  return (
    <>
      <Path d={buildSymmetricPath(TAIL_PATH)} fill={colors.petal.dark} />
      <RoundStroke
        d={buildSymmetricPath(TAIL_STITCHES_PATH)}
        stroke={colors.petal.light}
        strokeWidth={2.5}
        strokeDasharray="6 7"
      />
      <Path d={buildSymmetricPath(LOOP_PATH)} fill={colors.petal.base} />
      <Path d={buildSymmetricPath(LOOP_OPENING_PATH)} fill={colors.petal.deep} />
      <Path d={buildSymmetricPath(LOOP_SHEEN_PATH)} fill={colors.petal.light} />
      <Path
        d={buildSymmetricPath(repeatPath(buildCirclePath(0, 0, 4.5), DOT_PLACEMENTS))}
        fill={colors.petal.pale}
      />
      <Path d={KNOT_PATH} fill={colors.petal.base} stroke={colors.petal.deep} strokeWidth={2.5} />
      <RoundStroke d={KNOT_SHEEN_PATH} stroke={colors.petal.light} strokeWidth={4} />
    </>
  );
}
