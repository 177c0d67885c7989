import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { buildCirclePath } from "../../paths/shapes";

type GlintsProps = { placements: readonly Placement[]; color: string };

const FLARE_PATH =
  "M0-50Q1.5-20 4-9L18-18L9-4Q20-1.5 50 0Q20 1.5 9 4L18 18L4 9Q1.5 20 0 50Q-1.5 20-4 9L-18 18L-9 4Q-20 1.5-50 0Q-20-1.5-9-4L-18-18L-4-9Q-1.5-20 0-50Z";

/** One eight-pointed flare of radius 50 centered on each placement. */
export function Glints({ placements, color }: GlintsProps): ReactNode {
  return (
    <>
      <Path d={repeatPath(buildCirclePath(0, 0, 19), placements)} fill={color} fillOpacity={0.22} />
      <Path d={repeatPath(FLARE_PATH, placements)} fill={color} />
    </>
  );
}
