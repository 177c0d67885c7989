import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { ColorRamp } from "../../../types/artwork";
import type { Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { buildCirclePath } from "../../paths/shapes";

type ChampagneBubblesProps = { placements: readonly Placement[]; ramp: ColorRamp };

const SHEEN_PATH = "M-7 0Q-7-7 0-7Q-4-4-7 0Z";

/** Translucent bubbles of radius 10, each centered on its placement. */
export function ChampagneBubbles({ placements, ramp }: ChampagneBubblesProps): ReactNode {
  return (
    <>
      <Path
        d={repeatPath(buildCirclePath(0, 0, 10), placements)}
        fill={ramp.pale}
        fillOpacity={0.25}
        stroke={ramp.light}
        strokeWidth={2.2}
      />
      <Path d={repeatPath(SHEEN_PATH, placements)} fill={ramp.pale} />
    </>
  );
}
