import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { ColorRamp } from "../../../types/artwork";
import type { Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";

type PoplarTreesProps = { placements: readonly Placement[]; ramp: ColorRamp };

const CROWN_PATH = "M0-14C-30-14-28-62 1-100C26-64 30-14 0-14Z";
const LIT_SIDE_PATH = "M0-14C-30-14-28-62 1-100C-3-70-2-40 0-14Z";
const TRUNK_PATH = "M-2.5 4L-1.5-26L-12-40L-1.3-31L0-72L1-48L10-57L1.3-43L2.5 4Z";

/** One poplar per placement, 44 wide and 100 tall, standing on the origin. */
export function PoplarTrees({ placements, ramp }: PoplarTreesProps): ReactNode {
  return (
    <>
      <Path d={repeatPath(CROWN_PATH, placements)} fill={ramp.base} />
      <Path d={repeatPath(LIT_SIDE_PATH, placements)} fill={ramp.light} fillOpacity={0.55} />
      <Path d={repeatPath(TRUNK_PATH, placements)} fill={ramp.deep} />
    </>
  );
}
