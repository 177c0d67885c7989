import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { formatTransform, type Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { buildCirclePath } from "../../paths/shapes";

type YarrowProps = { placement: Placement; ramp: ColorRamp; colors: ArtColors };

const CLUSTERS: Placement[] = [
  { x: -62, y: -52, rotation: -35 },
  { x: -36, y: -76, rotation: -18 },
  { x: 0, y: -86 },
  { x: 36, y: -77, rotation: 18 },
  { x: 63, y: -54, rotation: 35 },
  { x: -19, y: -48, rotation: -12, scale: 0.85 },
  { x: 21, y: -49, rotation: 14, scale: 0.85 }
];

/** An umbel of tiny florets, 160 wide and 105 tall. The origin is where its stalks meet. */
export function Yarrow({ placement, ramp, colors }: YarrowProps): ReactNode {
  const stalksPath = CLUSTERS.map(({ x, y }) => `M0 0Q${x / 2} ${y / 4} ${x} ${y}`).join("");
  const backFloretsPath =
    buildCirclePath(-12, -2, 6) + buildCirclePath(12, -2, 6) + buildCirclePath(0, 1, 6.5);
  const frontFloretsPath = buildCirclePath(-6, -11, 6) + buildCirclePath(7, -12, 5.5);
  return (
    <G transform={formatTransform(placement)}>
      <Path d={stalksPath} fill="none" stroke={colors.foliage.dark} strokeWidth={2.4} />
      <Path d={repeatPath(backFloretsPath, CLUSTERS)} fill={ramp.dark} />
      <Path d={repeatPath(frontFloretsPath, CLUSTERS)} fill={ramp.base} />
    </G>
  );
}
