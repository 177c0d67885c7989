import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import { FrameMat } from "./FrameMat";
import type { FrameArtProps } from "../../types/artwork";
import { RoundStroke } from "../motifs/RoundStroke";
import { createCornerPlacements, createEdgePlacements } from "../paths/borderGeometry";
import { repeatPath } from "../paths/repeatPath";

/** A shape and its reflection about the diagonal through the top-left corner. */
const DIAGONAL_PAIR = [
  { x: 0, y: 0 },
  { x: 0, y: 0, rotation: -90, isMirrored: true }
];

const TAIL_PATH = "M52 46C90 62 130 40 184 52L168 61L180 76C130 62 96 86 50 56Z";
const LOOP_PATH = "M48 44C52 20 76 2 102 7C126 12 136 34 120 46C104 58 76 54 54 54Z";
const LOOP_OPENING_PATH = "M62 48C78 34 108 24 118 35C114 48 84 49 62 48Z";
const LOOP_SHEEN_PATH = "M64 28Q76 14 96 15";
const BACK_FACE_PATH = "M-25 15C7 15 28-15 60-15H110C78-15 57 15 25 15Z";
const FRONT_FACE_PATH = "M-110-15C-78-15-57 15-25 15H25C-7 15-28-15-60-15Z";
const SHEEN_PATH = "M-60-9Q-48-4-38 3";
const KNOT_PATH = "M50 34Q64 38 68 54Q64 64 54 68Q38 64 34 50Q38 38 50 34Z";

/** A waving satin ribbon, tied in a bow at each corner. */
export function RibbonFrame({ colors, ...cardSize }: FrameArtProps): ReactNode {
  const waves = createEdgePlacements(cardSize, { inset: 28, cornerLength: 120, repeatLength: 170 });
  const corners = createCornerPlacements(cardSize);
  const buildBowPath = (halfPath: string): string =>
    repeatPath(repeatPath(halfPath, DIAGONAL_PAIR), corners);
  const ramp = colors.primary;
  return (
    <>
      <FrameMat cardSize={cardSize} thickness={56} color={ramp.faint} />
      <Path d={repeatPath(BACK_FACE_PATH, waves)} fill={colors.isDark ? ramp.deep : ramp.light} />
      <Path d={repeatPath(FRONT_FACE_PATH, waves)} fill={ramp.base} />
      <RoundStroke d={repeatPath(SHEEN_PATH, waves)} stroke={ramp.pale} strokeWidth={2.5} />
      <Path d={buildBowPath(TAIL_PATH)} fill={ramp.dark} />
      <Path d={buildBowPath(LOOP_PATH)} fill={ramp.base} stroke={ramp.faint} strokeWidth={3} />
      <Path d={buildBowPath(LOOP_OPENING_PATH)} fill={ramp.deep} />
      <RoundStroke d={buildBowPath(LOOP_SHEEN_PATH)} stroke={ramp.pale} strokeWidth={3} />
      <Path
        d={repeatPath(KNOT_PATH, corners)}
        fill={ramp.base}
        stroke={ramp.deep}
        strokeWidth={2}
      />
    </>
  );
}
