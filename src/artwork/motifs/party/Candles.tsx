import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { repeatPath, type Placement } from "../../paths/placement";
import { buildCirclePath } from "../../paths/shapes";

type CandlesProps = { placements: readonly Placement[]; ramp: ColorRamp; colors: ArtColors };

const WAX_PATH = "M-8 0V-76Q-8-80-1.2-80V-92H1.2V-80Q8-80 8-76V0Q0 4-8 0Z";
const STRIPES_PATH =
  "M-8-6L8-16V-23L-8-13ZM-8-24L8-34V-41L-8-31ZM-8-42L8-52V-59L-8-49ZM-8-60L8-70V-76L-8-67Z";
const FLAME_PATH =
  "M2-128C3-116 12-110 12-99C12-91 6-86 0-86C-7-86-12-91-12-99C-12-110-3-116 2-128Z";
const FLAME_CORE_PATH = "M0-109C3-103 6-100 6-95C6-87-6-87-6-95C-6-100-2-103 0-109Z";

/** One lit, striped candle per placement: 16 wide and 128 tall, with its base at the origin. */
export function Candles({ placements, ramp, colors }: CandlesProps): ReactNode {
  return (
    <>
      <Path
        d={repeatPath(buildCirclePath(0, -103, 29), placements)}
        fill={colors.gold.light}
        fillOpacity={colors.isDark ? 0.18 : 0.3}
      />
      <Path d={repeatPath(FLAME_PATH, placements)} fill={colors.gold.base} />
      <Path d={repeatPath(FLAME_CORE_PATH, placements)} fill={colors.gold.pale} />
      <Path d={repeatPath(WAX_PATH, placements)} fill={ramp.base} />
      <Path d={repeatPath(STRIPES_PATH, placements)} fill={colors.white} />
    </>
  );
}
