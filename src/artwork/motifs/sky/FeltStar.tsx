import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { formatTransform, type Placement } from "../../paths/placement";
import { RoundStroke } from "../RoundStroke";

type FeltStarProps = { placement: Placement; ramp: ColorRamp; colors: ArtColors };

const STAR_PATH =
  "M-6-45Q0-55 6-45L17-23L41-20Q52-17 45-8L28 9L31 33Q32 44 22 40L0 29L-22 40Q-32 44-31 33L-28 9L-45-8Q-52-17-41-20L-17-23Z";

/** A padded, stitched star of radius 50, centered on the origin. */
export function FeltStar({ placement, ramp, colors }: FeltStarProps): ReactNode {
  return (
    <G transform={formatTransform(placement)}>
      <Path d={STAR_PATH} fill={ramp.base} />
      <Path d={STAR_PATH} transform="translate(-2 -3) scale(0.88)" fill={ramp.light} />
      <RoundStroke
        d={STAR_PATH}
        transform="translate(-1.5 -2) scale(0.66)"

        stroke={colors.white}
        strokeWidth={2.8}
        strokeDasharray="7 7"
      />
    </G>
  );
}
