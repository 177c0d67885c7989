import { once } from "es-toolkit/function";
import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import { createAlternatingPlacements, type CubicCurve } from "../../paths/cubicCurve";
import type { Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";

type FernsProps = { placements: readonly Placement[]; color: string };

const STEM_CURVE: CubicCurve = [
  { x: 0, y: 0 },
  { x: -6, y: -70 },
  { x: -4, y: -140 },
  { x: 14, y: -196 }
];
const STEM_PATH = "M-1.2 0C-7-70-5-140 15-200C-3-140-5-70 1.2 0Z";
const LEAFLET_PATH = "M0 0Q-10-18 1-42Q9-18 0 0Z";

const getFrondPath = once(() => {
  const leaflets = createAlternatingPlacements(STEM_CURVE, {
    count: 26,
    range: [0.16, 0.97],
    scales: [1, 0.3],
    angle: 52
  });
  return STEM_PATH + repeatPath(LEAFLET_PATH, leaflets);
});

/** One fern frond per placement, 70 wide and 200 tall, rising from the origin. */
export function Ferns({ placements, color }: FernsProps): ReactNode {
  return <Path d={repeatPath(getFrondPath(), placements)} fill={color} />;
}
