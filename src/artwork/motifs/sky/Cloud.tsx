import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { formatTransform, type Placement } from "../../paths/placement";
import { RoundStroke } from "../RoundStroke";

type CloudProps = { placement: Placement; ramp: ColorRamp; colors: ArtColors };

export const CLOUD_PATH =
  "M-66 44C-108 46-112-12-70-14C-74-42-44-56-26-42C-12-74 46-68 48-26C66-34 82-20 78-6C110 2 106 46 68 44C56 56 32 56 20 48C6 58-16 58-28 48C-40 55-58 53-66 44Z";
const SHADE_PATH =
  "M-99 16C-98 32-86 45-66 44C-58 53-40 55-28 48C-16 58 6 58 20 48C32 56 56 56 68 44C88 45 99 33 99 20C92 32 78 36 64 31C52 43 32 43 20 34C4 45-16 44-28 34C-40 42-56 39-64 30C-80 34-94 28-99 16Z";
const STITCH_PATH =
  "M-91 12C-90 0-78-8-61-6C-68-36-44-48-23-30C-12-66 42-60 40-13C60-28 76-16 68 0C82 2 90 8 91 16";

/** A white cloud shaded with `ramp`, 200 wide and 120 tall, centered on the origin. */
export function Cloud({ placement, ramp, colors }: CloudProps): ReactNode {
  return (
    <G transform={formatTransform(placement)}>
      <Path d={CLOUD_PATH} fill={colors.white} />
      <Path d={SHADE_PATH} fill={ramp.pale} />
      <RoundStroke
        d={STITCH_PATH}

        stroke={ramp.light}
        strokeWidth={1.8}
        strokeDasharray="6 6"
      />
    </G>
  );
}
