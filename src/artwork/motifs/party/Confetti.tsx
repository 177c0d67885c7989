import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { ArtColors } from "../../../types/artwork";
import { type Placement, selectByStride } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";

type ConfettiProps = { placements: readonly Placement[]; colors: ArtColors };

const DISC_PATH = "M-6 0C-6-8 6-8 6 0C6 8-6 8-6 0Z";
const SPECK_PATH = "M-3 0C-3-4 3-4 3 0C3 4-3 4-3 0Z";
const STRIP_PATH = "M-11-1Q0-9 12-4L9 4Q1 0-7 6Z";
const TWINKLE_PATH = "M0-13Q2-2 13 0Q2 2 0 13Q-2 2-13 0Q-2-2 0-13Z";
const TWIST_PATH = "M-16 1C-10-9-3-7 1-1C4 3 8 2 12-5L17-1C11 9 3 8-1 1C-4-3-8-2-11 5Z";
const PIECE_PATHS = [STRIP_PATH, DISC_PATH, TWINKLE_PATH, SPECK_PATH, TWIST_PATH];

/** One piece of confetti, at most 17 in radius, at each of `placements`. Mounts four elements. */
export function Confetti({ placements, colors }: ConfettiProps): ReactNode {
  const fills = [colors.petal.base, colors.gold.base, colors.foliage.base, colors.petal.light];
  return fills.map((fill, fillIndex) => {
    const pieces = selectByStride(placements, fills.length, fillIndex);
    const pathData = PIECE_PATHS.map((piecePath, shapeIndex) =>
      repeatPath(
        piecePath,
        pieces.filter((_, index) => (index + fillIndex) % PIECE_PATHS.length === shapeIndex)
      )
    ).join("");
    return <Path key={fill} d={pathData} fill={fill} />;
  });
}
