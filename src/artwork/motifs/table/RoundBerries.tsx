import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { ColorRamp } from "../../../types/artwork";
import type { Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";

type RoundBerriesProps = { placements: readonly Placement[]; ramp: ColorRamp };

const BERRY_PATH = "M0-12C8-12 13-6 13 0C13 7 7 12 0 12C-8 12-13 6-13 0C-13-7-7-12 0-12Z";
const SHADE_AND_CROWN_PATH =
  "M13 0C13 7 7 12 0 12C-5 12-9 10-11 6C-2 10 9 8 13 0ZM4-9L6-6L9-5L7-3L7 0L4-2L1-1L2-4L0-7L3-7Z";
const GLINT_PATH = "M-10 0Q-10-7-3-9Q-7-5-7 0Z";

/** One blueberry-shaped fruit of radius 13, centered on each placement. */
export function RoundBerries({ placements, ramp }: RoundBerriesProps): ReactNode {
  return (
    <>
      <Path d={repeatPath(BERRY_PATH, placements)} fill={ramp.base} />
      <Path d={repeatPath(SHADE_AND_CROWN_PATH, placements)} fill={ramp.deep} />
      <Path d={repeatPath(GLINT_PATH, placements)} fill={ramp.pale} />
    </>
  );
}
