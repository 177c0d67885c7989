import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import { FrameMat } from "./FrameMat";
import type { FrameArtProps } from "../../types/artwork";
import { RoundStroke } from "../motifs/RoundStroke";
import { createCornerPlacements, createEdgePlacements } from "../paths/borderGeometry";
import { buildRadialPath, repeatPath } from "../paths/repeatPath";
import { buildCirclePath } from "../paths/shapes";

const TEETH_PATH = "M-26-2V0L-13 13L0 0L13 13L26 0V-2Z";
const RUNNING_STITCH_PATH = "M-20-18H-6M6-18H20M-20 18H-6M6 18H20";
const CROSS_STITCH_PATH = "M-20-7L-6 7M-20 7L-6-7";
const ALTERNATE_CROSS_STITCH_PATH = "M6-7L20 7M6 7L20-7";
const BUTTON_THREAD_PATH = "M-8-8L8 8M-8 8L8-8";

/** Pinked felt with cross-stitches, and a button sewn on each corner. */
export function StitchedFrame({ colors, ...cardSize }: FrameArtProps): ReactNode {
  const stitches = createEdgePlacements(cardSize, {
    inset: 26,
    cornerLength: 72,
    repeatLength: 52
  });
  const teeth = createEdgePlacements(cardSize, { inset: 50, cornerLength: 50, repeatLength: 52 });
  const buttons = createCornerPlacements(cardSize, 39);
  const ramp = colors.secondary;
  const buttonRimPath = buildCirclePath(0, 0, 32);
  const buttonFacePath = buildCirclePath(0, 0, 25);
  const buttonHolesPath = buildRadialPath(buildCirclePath(8, 8, 4.5), 4);
  return (
    <>
      <Path d={repeatPath(TEETH_PATH, teeth)} fill={ramp.dark} />
      <FrameMat cardSize={cardSize} thickness={51} color={ramp.base} />
      <RoundStroke
        d={repeatPath(RUNNING_STITCH_PATH, stitches)}
        stroke={ramp.pale}
        strokeWidth={2.5}
      />
      <RoundStroke
        d={repeatPath(CROSS_STITCH_PATH, stitches)}
        stroke={colors.white}
        strokeWidth={4.5}
      />
      <RoundStroke
        d={repeatPath(ALTERNATE_CROSS_STITCH_PATH, stitches)}
        stroke={colors.gold.light}
        strokeWidth={4.5}
      />
      <Path d={repeatPath(buttonRimPath, buttons)} fill={colors.gold.dark} />
      <Path
        d={repeatPath(buttonFacePath, buttons)}
        fill={colors.gold.base}
        stroke={colors.gold.light}
        strokeWidth={4}
      />
      <Path d={repeatPath(buttonHolesPath, buttons)} fill={colors.gold.deep} />
      <RoundStroke
        d={repeatPath(BUTTON_THREAD_PATH, buttons)}
        stroke={colors.white}
        strokeWidth={4}
      />
    </>
  );
}
