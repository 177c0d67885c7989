import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { ColorRamp } from "../../../types/artwork";
import type { Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { RoundStroke } from "../RoundStroke";

type RaindropsProps = { placements: readonly Placement[]; ramp: ColorRamp };

const DROP_PATH = "M0-16C4-8 11-2 11 5C11 19-11 19-11 5C-11-2-4-8 0-16Z";
const HIGHLIGHT_PATH = "M-6 4Q-6 9-2 10";

/** One drop, 22 wide and 32 tall, centered on each placement. */
export function Raindrops({ placements, ramp }: RaindropsProps): ReactNode {
  return (
    <>
      <Path d={repeatPath(DROP_PATH, placements)} fill={ramp.base} />
      <RoundStroke
        d={repeatPath(HIGHLIGHT_PATH, placements)}
        stroke={ramp.pale}
        strokeWidth={2.5}
      />
    </>
  );
}
