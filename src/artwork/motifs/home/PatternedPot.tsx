import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { createLinearPlacements, formatTransform, type Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { PatternedShape } from "../PatternedShape";
import { RoundStroke } from "../RoundStroke";

type PatternedPotProps = {
  placement: Placement;
  pattern: keyof typeof POT_STYLES;
  ramp: ColorRamp;
  colors: ArtColors;
};

/** Each pattern has its own silhouette. `motif` repeats every `MOTIF_SPACING` units. */
const POT_STYLES = {
  zigzag: {
    outline: "M-60-100H60V-82H55L44-6Q43 0 37 0H-37Q-43 0-44-6L-55-82H-60Z",
    motif: "M-10-56L0-68L10-56M-10-42L0-54L10-42M0-28h.1M-10-82H10"
  },
  scallops: {
    outline: "M-48-100H48C72-70 66-20 34-7V0H-34V-7C-66-20-72-70-48-100Z",
    motif: "M-10-84C-10-70 10-70 10-84M0-62C0-48 20-48 20-62M-10-40C-10-26 10-26 10-40"
  },
  sprigs: {
    outline: "M-52-100H52V-22Q52-9 40-8V0H26V-8H-26V0H-40V-8Q-52-9-52-22Z",
    motif: "M0-30V-74M-5-68L0-61L5-68M-5-56L0-49L5-56M-5-44L0-37L5-44M-10-88H10M-10-19H10"
  },
  dots: {
    outline: "M-56-100H56C58-50 52-20 38 0H-38C-52-20-58-50-56-100Z",
    motif: "M0-86v4M10-69v4M0-52v4M10-35v4M0-18v4"
  }
};
const MOTIF_SPACING = 20;
const SHADE_PATH = "M34-100C42-60 36-24 14 0H70V-100Z";

/** A decorated plant pot, 120 wide and 100 tall, standing on the origin. */
export function PatternedPot({ placement, pattern, ramp, colors }: PatternedPotProps): ReactNode {
  const { outline, motif } = POT_STYLES[pattern];
  const columns = createLinearPlacements(7, { x: -60, y: 0 }, { x: MOTIF_SPACING, y: 0 });
  return (
    <G transform={formatTransform(placement)}>
      <PatternedShape pathData={outline} fill={ramp.base}>
        <Path d={SHADE_PATH} fill={ramp.dark} />
        <RoundStroke
          d={repeatPath(motif, columns)}
          stroke={ramp.base === colors.white ? colors.foliage.dark : colors.white}
          strokeWidth={3.2}
        />
      </PatternedShape>
    </G>
  );
}
