import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { formatTransform, type Placement } from "../../paths/placement";
import { RoundStroke } from "../RoundStroke";

type CutleryProps = {
  placement: Placement;
  kind: keyof typeof HEAD_PATHS;
  ramp: ColorRamp;
  colors: ArtColors;
};

const HEAD_PATHS = {
  fork: {
    outline:
      "M-6 10V-52C-8-66-24-68-24-92L-21-148Q-18-153-16-148L-14-102H-10L-9-150Q-6-155-4-150L-2-102H2L4-150Q6-155 9-150L10-102H14L16-148Q18-153 21-148L24-92C24-68 8-66 6-52V10Z",
    shine: "M-15-90Q-14-78-5-72"
  },
  knife: {
    outline: "M-7 10V-14C-16-16-23-22-23-40C-24-90-18-134 2-151Q9-154 9-144V10Z",
    shine: "M-13-40Q-14-96-4-126"
  }
};
const HANDLE_PATH = "M-10 8H10C11 50 18 96 17 132C16 158-16 158-17 132C-18 96-11 50-10 8Z";
const HANDLE_SHADE_PATH = "M4 8H10C11 50 18 96 17 132C16 146 8 151 0 151C14 140 6 60 4 8Z";

/** A fork or a knife, at most 48 wide and 305 long, centered on the origin with its head up. */
export function Cutlery({ placement, kind, ramp, colors }: CutleryProps): ReactNode {
  const { outline, shine } = HEAD_PATHS[kind];
  return (
    <G transform={formatTransform(placement)}>
      <Path
        d={outline + HANDLE_PATH}
        transform="translate(4 5)"
        fill={colors.black}
        fillOpacity={0.18}
      />
      <Path d={outline} fill={colors.amber.base} />
      <Path d={HANDLE_PATH} fill={ramp.base} />
      <Path d={HANDLE_SHADE_PATH} fill={ramp.dark} />
      <RoundStroke
        d={`${shine}M-9 9H9M0 60v1M0 92v1M0 124v1`}
        stroke={colors.amber.pale}
        strokeWidth={5}
      />
    </G>
  );
}
