import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import { Flames } from "./Flames";
import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { type Placement, transformPoint } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { buildCirclePath } from "../../paths/shapes";

type BirthdayCandlesProps = {
  placements: readonly Placement[];
  ramp: ColorRamp;
  colors: ArtColors;
};

const WAX_PATH = "M-8 0V-76Q-8-80-1.2-80V-92H1.2V-80Q8-80 8-76V0Q0 4-8 0Z";
const STRIPES_PATH =
  "M-8-6L8-16V-23L-8-13ZM-8-24L8-34V-41L-8-31ZM-8-42L8-52V-59L-8-49ZM-8-60L8-70V-76L-8-67Z";
const WICK_POSITION = { x: 0, y: -86 };

/** One lit, striped candle per placement: 16 wide and 128 tall, with its base at the origin. */
export function BirthdayCandles({ placements, ramp, colors }: BirthdayCandlesProps): ReactNode {
  const flames = placements.map((candle) => ({
    ...candle,
    ...transformPoint(WICK_POSITION, candle)
  }));
  return (
    <>
      <Path
        d={repeatPath(buildCirclePath(0, -103, 29), placements)}
        fill={colors.amber.light}
        fillOpacity={colors.isDark ? 0.18 : 0.3}
      />
      <Flames placements={flames} colors={colors} />
      <Path d={repeatPath(WAX_PATH, placements)} fill={ramp.base} />
      <Path d={repeatPath(STRIPES_PATH, placements)} fill={colors.white} />
    </>
  );
}
