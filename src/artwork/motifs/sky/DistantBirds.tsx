import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import { formatTransform, type Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";

type DistantBirdsProps = { placement: Placement; color: string };

const BIRD_PATH = "M-16-4Q-6-9 0 1Q6-10 17-7Q6-4 0 6Q-6-3-16-4Z";
const BIRDS: readonly Placement[] = [
  { x: -30, y: -8, rotation: -8 },
  { x: 12, y: -24, scale: 0.8, rotation: 10 },
  { x: 6, y: 6, scale: 0.6 }
];

/** Three bird silhouettes, 75 wide and 45 tall, around the origin. */
export function DistantBirds({ placement, color }: DistantBirdsProps): ReactNode {
  return (
    <Path d={repeatPath(BIRD_PATH, BIRDS)} transform={formatTransform(placement)} fill={color} />
  );
}
