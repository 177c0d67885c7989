import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import { FrameMat } from "./FrameMat";
import type { FrameArtProps } from "../../types/artwork";
import { RoundStroke } from "../motifs/RoundStroke";
import { createCornerPlacements, createEdgePlacements } from "../paths/borderGeometry";
import { repeatPath } from "../paths/repeatPath";
import { buildCirclePath } from "../paths/shapes";

const DOILY_ROTATIONS = [-9, -27, -45, -63, -81];

const PICOT_EDGE_PATH =
  "M-30 0A6 6 0 0 0 -27.7 11.5A6 6 0 0 0 -21.2 21.2A6 6 0 0 0 -11.5 27A6.2 6.2 0 0 0 0 29A6.2 6.2 0 0 0 11.5 27A6 6 0 0 0 21.2 21.2A6 6 0 0 0 27.7 11.5A6 6 0 0 0 30 0Z";
const SCALLOP_PATH = "M-27 0A27 26 0 0 0 27 0Z";
const EYELETS_PATH =
  "M0 0C-8 12-4 20 0 20C4 20 8 12 0 0ZM-4-2C-18-1-21 7-18 10C-15 13-7 11-4-2ZM4-2C18-1 21 7 18 10C15 13 7 11 4-2ZM25.5-7a3.5 3.5 0 1 1 7 0a3.5 3.5 0 1 1 -7 0Z";
const THREADED_RIBBON_PATH = "M-16-14H16";
const DOILY_PETAL_PATH = "M0 0L14 88C14 111-14 111-14 88Z";
const DOILY_EYELETS_PATH =
  "M0 58C-8 76-5 83 0 83C5 83 8 76 0 58ZM-3.5 93a3.5 3.5 0 1 1 7 0a3.5 3.5 0 1 1 -7 0Z";

/** Scalloped eyelet lace, with a quarter doily in each corner. */
export function LaceFrame({ colors, ...cardSize }: FrameArtProps): ReactNode {
  const scallops = createEdgePlacements(cardSize, {
    inset: 30,
    cornerLength: 88,
    repeatLength: 58
  });
  const corners = createCornerPlacements(cardSize);
  const doilyScallops = corners.flatMap(({ x, y, rotation = 0 }) =>
    DOILY_ROTATIONS.map((doilyRotation) => ({ x, y, rotation: rotation + doilyRotation }))
  );
  const ramp = colors.primary;
  const threadColor = colors.isDark ? ramp.dark : ramp.light;
  const doilyCenterPath = buildCirclePath(0, 0, 36);
  const beadRingPath = buildCirclePath(0, 0, 25);
  return (
    <>
      <Path d={repeatPath(PICOT_EDGE_PATH, scallops)} fill={threadColor} />
      <FrameMat cardSize={cardSize} thickness={32} color={colors.white} />
      <Path d={repeatPath(SCALLOP_PATH, scallops)} fill={colors.white} />
      <Path d={repeatPath(EYELETS_PATH, scallops)} fill={threadColor} />
      <FrameMat cardSize={cardSize} thickness={7} color={threadColor} />
      <RoundStroke
        d={repeatPath(THREADED_RIBBON_PATH, scallops)}
        stroke={threadColor}
        strokeWidth={5}
      />
      <Path
        d={repeatPath(DOILY_PETAL_PATH, doilyScallops)}
        fill={colors.white}
        stroke={threadColor}
        strokeWidth={4}
      />
      <Path d={repeatPath(DOILY_EYELETS_PATH, doilyScallops)} fill={threadColor} />
      <Path d={repeatPath(doilyCenterPath, corners)} fill={threadColor} />
      <RoundStroke
        d={repeatPath(beadRingPath, corners)}
        stroke={colors.white}
        strokeWidth={4}
        strokeDasharray="0.1 9.7"
      />
    </>
  );
}
