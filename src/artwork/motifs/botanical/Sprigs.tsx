import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { ColorRamp } from "../../../types/artwork";
import type { Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";

type SprigsProps = { placements: readonly Placement[]; ramp: ColorRamp };

const STEM_PATH = "M-1.6 0Q-9-80 13-156L14.4-156Q-6-80 1.6 0Z";
const LEAF_PATH = "M0 0C-12-12-12-32 2-50C12-32 11-12 0 0Z";
const LEFT_LEAVES: Placement[] = [
  { x: -2.5, y: -40, rotation: -52 },
  { x: -1, y: -74, rotation: -44, scale: 0.98 },
  { x: 3, y: -106, rotation: -36, scale: 0.9 },
  { x: 9, y: -136, rotation: -28, scale: 0.78 },
  { x: 13, y: -154, rotation: 14, scale: 0.92 }
];
const RIGHT_LEAVES: Placement[] = [
  { x: -2, y: -28, rotation: 44 },
  { x: -2, y: -62, rotation: 48 },
  { x: 1, y: -96, rotation: 52, scale: 0.92 },
  { x: 6, y: -128, rotation: 56, scale: 0.8 }
];

/**
 * One leafy sprig per placement, 90 wide and 200 tall, rising from the origin and curving right.
 */
export function Sprigs({ placements, ramp }: SprigsProps): ReactNode {
  return (
    <>
      <Path d={repeatPath(repeatPath(LEAF_PATH, LEFT_LEAVES), placements)} fill={ramp.base} />
      <Path
        d={repeatPath(STEM_PATH + repeatPath(LEAF_PATH, RIGHT_LEAVES), placements)}
        fill={ramp.dark}
      />
    </>
  );
}
