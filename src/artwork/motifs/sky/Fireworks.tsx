import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { ColorRamp } from "../../../types/artwork";
import type { Placement } from "../../paths/placement";
import { buildRadialPath, repeatPath } from "../../paths/repeatPath";

type FireworksProps = { placements: readonly Placement[]; ramp: ColorRamp };

const RAY_COUNT = 14;
const LONG_RAY_PATH = "M0-26L-4-78C-4-85 4-85 4-78ZM0-90C-5-90-5-97 0-97C5-97 5-90 0-90Z";
const SHORT_RAY_PATH =
  "M0-12L-2.6-52C-2.6-57 2.6-57 2.6-52ZM0-63C-3.6-63-3.6-68 0-68C3.6-68 3.6-63 0-63Z";

/** One burst of radius 97, centered on each placement. */
export function Fireworks({ placements, ramp }: FireworksProps): ReactNode {
  const longRays = buildRadialPath(LONG_RAY_PATH, RAY_COUNT);
  const shortRays = buildRadialPath(SHORT_RAY_PATH, RAY_COUNT, 180 / RAY_COUNT);
  return (
    <>
      <Path d={repeatPath(longRays, placements)} fill={ramp.base} />
      <Path d={repeatPath(shortRays, placements)} fill={ramp.light} />
    </>
  );
}
