import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { formatTransform, type Placement } from "../../paths/placement";
import { buildRadialPath } from "../../paths/repeatPath";

type StarBalloonProps = { placement: Placement; ramp: ColorRamp; colors: ArtColors };

/** Where a string attaches, relative to the balloon's origin. */
export const STAR_BALLOON_KNOT = { x: 0, y: 94 };

const BODY_PATH =
  "M0-125Q27-98 44-61Q85-55 119-39Q101-5 71 23Q79 64 73 101Q36 95 0 75Q-36 95-73 101Q-79 64-71 23Q-101-5-119-39Q-85-55-44-61Q-27-98 0-125Z";
const VALVE_PATH = "M-5 74H5L4 88L9 100H-9L-4 88Z";
const SHADE_PATH =
  "M0-125Q27-98 44-61Q26-58 20-76Q13-104 0-125ZM119-39Q101-5 71 23Q79 64 73 101Q36 95 0 75Q-36 95-73 101Q-44 80-18 58Q0 46 18 58Q44 76 52 72Q56 60 48 30Q46 14 60 4Q94-16 119-39ZM-119-39Q-101-5-71 23Q-62 12-74 2Q-98-14-119-39Z";
const SHEEN_PATH =
  "M-3-100Q10-78 14-52Q22-38 56-38Q30-22 14 2Q-2 26-26 34Q-44 48-56 66Q-54 36-46 12Q-50-10-90-35Q-60-46-33-48Q-22-78-3-100Z";
const CREASES_PATH = "M37-74L27-66M44-61L32-44M59-58L50-48";
const GLINT_PATH =
  "M-5-96C-3-80-14-58-24-42C-33-40-22-74-5-96ZM-84-35C-68-43-52-45-40-42C-34-33-62-33-84-35Z";

/** A five-pointed foil balloon of radius 130, centered on the origin. */
export function StarBalloon({ placement, ramp, colors }: StarBalloonProps): ReactNode {
  return (
    <G transform={formatTransform(placement)} strokeLinejoin="round" strokeLinecap="round">
      <Path d={BODY_PATH + VALVE_PATH} fill={ramp.light} stroke={ramp.light} strokeWidth={9} />
      <Path d={BODY_PATH} fill={ramp.base} />
      <Path d={SHADE_PATH} fill={ramp.dark} />
      <Path d={SHEEN_PATH} fill={ramp.light} fillOpacity={0.8} />
      <Path d={buildRadialPath(CREASES_PATH, 5)} stroke={ramp.dark} strokeWidth={2} />
      <Path d={GLINT_PATH} fill={colors.white} />
    </G>
  );
}
