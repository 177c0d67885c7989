import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { ColorRamp } from "../../../types/artwork";
import type { Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";

type LeavesProps = { placements: readonly Placement[]; ramp: ColorRamp };

const BLADE_PATH =
  "M-1 0L-1-8C-20-16-27-38-20-58C-14-76-2-84 6-100C10-86 24-72 24-48C24-28 14-15 1.4-8L1.4 0Z";
const SHADED_HALF_PATH = "M0-8C-2-40 0-70 6-100C10-86 24-72 24-48C24-28 14-15 1.4-8Z";
const VEIN_PATH =
  "M-.8-6Q-3-50 4-90Q-.6-50 1-6ZM0-19Q-11-27-16-41Q-9-29 0-21ZM-1-37Q-10-45-13-59Q-8-47-1-39ZM0-55Q-6-62-6-73Q-4-63 0-57ZM0-27Q11-34 17-47Q12-32 0-25ZM0-45Q10-52 15-64Q11-50 0-43ZM1-62Q7-68 10-77Q8-66 1-60Z";

/**
 * One veined leaf per placement, 48 wide and 100 long, pointing up from its stalk at the origin.
 * A mirrored leaf must not overlap an unmirrored one: opposite windings cancel in one path.
 */
export function Leaves({ placements, ramp }: LeavesProps): ReactNode {
  return (
    <>
      <Path d={repeatPath(BLADE_PATH, placements)} fill={ramp.base} />
      <Path d={repeatPath(SHADED_HALF_PATH, placements)} fill={ramp.dark} />
      <Path d={repeatPath(VEIN_PATH, placements)} fill={ramp.light} />
    </>
  );
}
