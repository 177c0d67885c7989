import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { createRadialPlacements, type Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { buildCirclePath } from "../../paths/shapes";

type BlossomsProps = { placements: readonly Placement[]; ramp: ColorRamp; colors: ArtColors };

const PETAL_PATH = "M0 0C-44-30-52-96-3-100C50-100 46-32 0 0Z";
const PETAL_MARK_PATH = "M0 0Q-22-36 0-64Q20-36 0 0Z";

/** One five-petaled blossom of radius 100 centered on each placement, in three elements. */
export function Blossoms({ placements, ramp, colors }: BlossomsProps): ReactNode {
  const petals = createRadialPlacements(5);
  return (
    <>
      <Path d={repeatPath(repeatPath(PETAL_PATH, petals), placements)} fill={ramp.base} />
      <Path d={repeatPath(repeatPath(PETAL_MARK_PATH, petals), placements)} fill={ramp.dark} />
      <Path
        d={repeatPath(buildCirclePath(0, 0, 22), placements)}
        fill={ramp === colors.gold ? colors.white : colors.amber.base}
      />
    </>
  );
}
