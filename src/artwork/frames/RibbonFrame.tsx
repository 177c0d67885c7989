import type { ReactNode } from "react";
import { G, Path, Rect } from "react-native-svg";

import { createCornerPlacements, createEdgePlacements } from "./frameGeometry";
import { FrameMat } from "./FrameMat";
import type { FrameArtProps } from "../../types/artwork";
import { RoundStroke } from "../motifs/RoundStroke";
import { formatTransform, repeatPath } from "../paths/placement";
import { MIRRORED_PAIR } from "../paths/symmetry";

/** The bow replaces the two twists at the middle of the top side. */
const BOW_HALF_WIDTH = 142;

const BACK_FACE_PATH = "M-2 0C18-2 22-15 42-15C56-15 60-2 72 0C52 2 48 13 28 13C14 13 10 2-2 0Z";
const FRONT_FACE_PATH =
  "M-72 0C-52-2-48-15-28-15C-14-15-10-2 2 0C-18 2-22 13-42 13C-56 13-60 2-72 0Z";
const SHEEN_PATH = "M-50 2C-42-2-38-8-28-8";
const CORNER_TURN_PATH =
  "M46 0C30-2 22-16 2-16C-10-16-16-10-16 2C-16 22-2 30 0 46C2 34 12 28 12 12C28 12 34 2 46 0Z";
const CORNER_SHEEN_PATH = "M-8 10Q-12-12 10-8";
const TAIL_PATH = "M0-4C50 14 84 4 108-10C124-18 130-2 144 0C124 4 122 16 102 24C70 36 30 24 0 6Z";
const LOOP_PATH = "M6-8C24-24 52-33 70-29C84-24 76-10 80 0C86 16 76 27 60 26C40 24 20 16 6 8Z";
const LOOP_CREASES_PATH = "M10-4Q32-16 54-14Q32-10 12 0Q40 0 62 12Q34 10 10 4Z";
const LOOP_SHEEN_PATH = "M44-22Q56-25 66-22";

/** A twisting satin ribbon, tied in a bow at the top. */
export function RibbonFrame({ colors, ...cardSize }: FrameArtProps): ReactNode {
  const twists = createEdgePlacements(cardSize, { inset: 32, cornerLength: 76, repeatLength: 140 });
  const corners = createCornerPlacements(cardSize, 32);
  const bowCenter = { x: cardSize.width / 2, y: 32 };
  const visibleTwists = twists.filter(
    ({ x, y }) => Math.hypot(x - bowCenter.x, y - bowCenter.y) > BOW_HALF_WIDTH
  );
  const ramp = colors.primary;
  return (
    <>
      <FrameMat cardSize={cardSize} thickness={63} color={ramp.faint} />
      <Path d={repeatPath(BACK_FACE_PATH, visibleTwists)} fill={ramp.dark} />
      <Path d={repeatPath(FRONT_FACE_PATH, visibleTwists)} fill={ramp.base} />
      <RoundStroke d={repeatPath(SHEEN_PATH, visibleTwists)} stroke={ramp.light} strokeWidth={3} />
      <Path d={repeatPath(CORNER_TURN_PATH, corners)} fill={ramp.base} />
      <RoundStroke d={repeatPath(CORNER_SHEEN_PATH, corners)} stroke={ramp.light} strokeWidth={3} />
      <G transform={formatTransform(bowCenter)}>
        <Path d={repeatPath(TAIL_PATH, MIRRORED_PAIR)} fill={ramp.dark} />
        <Path
          d={repeatPath(LOOP_PATH, MIRRORED_PAIR)}
          fill={ramp.base}
          stroke={ramp.faint}
          strokeWidth={3}
        />
        <Path d={repeatPath(LOOP_CREASES_PATH, MIRRORED_PAIR)} fill={ramp.deep} />
        <RoundStroke
          d={repeatPath(LOOP_SHEEN_PATH, MIRRORED_PAIR)}
          stroke={ramp.light}
          strokeWidth={3.5}
        />
        <Rect
          x={-14}
          y={-15}
          width={28}
          height={30}
          rx={10}
          fill={ramp.base}
          stroke={ramp.deep}
          strokeWidth={2}
        />
      </G>
    </>
  );
}
