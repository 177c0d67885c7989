import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import { FrameMat } from "./FrameMat";
import type { FrameArtProps } from "../../types/artwork";
import { RoundStroke } from "../motifs/RoundStroke";
import {
  buildInsetOutlinePath,
  createCornerPlacements,
  createEdgePlacements
} from "../paths/borderGeometry";
import { repeatPath } from "../paths/repeatPath";

const FIRST_STRIPE_PATH = "M-42-24H0L-32 24H-74Z";
const SECOND_STRIPE_PATH = "M32-24H74L42 24H0Z";
const CORNER_SQUARE_PATH = "M-4-4H58V58H-4Z";
const PLANE_WINGS_PATH = "M48 12L9 28L21 34L42 18L26 37L39 46Z";
const PLANE_KEEL_PATH = "M21 34L42 18L26 37L30 40L22 47Z";

/** Slanted stripes in two colors, with a paper plane in each corner. */
export function AirmailFrame({ colors, ...cardSize }: FrameArtProps): ReactNode {
  const stripePairs = createEdgePlacements(cardSize, {
    inset: 21,
    cornerLength: 58,
    repeatLength: 148
  });
  const corners = createCornerPlacements(cardSize);
  return (
    <>
      <FrameMat cardSize={cardSize} thickness={58} color={colors.white} />
      <Path d={repeatPath(FIRST_STRIPE_PATH, stripePairs)} fill={colors.petal.base} />
      <Path d={repeatPath(SECOND_STRIPE_PATH, stripePairs)} fill={colors.foliage.base} />
      <Path
        d={buildInsetOutlinePath(cardSize, 48)}
        fill="none"
        stroke={colors.white}
        strokeWidth={12}
      />
      <RoundStroke
        d={buildInsetOutlinePath(cardSize, 57)}
        stroke={colors.foliage.light}
        strokeWidth={2.5}
      />
      <Path d={repeatPath(CORNER_SQUARE_PATH, corners)} fill={colors.gold.base} />
      <Path d={repeatPath(PLANE_WINGS_PATH, corners)} fill={colors.white} />
      <Path d={repeatPath(PLANE_KEEL_PATH, corners)} fill={colors.gold.deep} />
    </>
  );
}
