import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { RoundStroke } from "../RoundStroke";

type LaurelLeavesProps = {
  /** Points on a stem, each rotated to the stem's direction. */
  nodes: readonly Placement[];
  /** The leaf's placement relative to its node. */
  offset: Placement;
  color: string;
  shadeColor: string;
  veinColor: string;
};

const LEAF_PATH = "M0 0C-22-16-27-58 4-100C22-68 26-22 0 0Z";
const SHADE_PATH = "M0 0C2-30-1-66 4-100C22-68 26-22 0 0Z";
const VEINS_PATH = "M0 0C2-30 0-56 2-84M-11-36L1-20L12-35M-12-55L1-38L12-53M-7-70L1-56L9-68";

/** One two-tone leaf, 100 long, per node. The leaves of one row must not overlap. */
export function LaurelLeaves({
  nodes,
  offset,
  color,
  shadeColor,
  veinColor
}: LaurelLeavesProps): ReactNode {
  const buildRowPath = (pathData: string): string =>
    repeatPath(repeatPath(pathData, [offset]), nodes);
  return (
    <>
      <Path d={buildRowPath(LEAF_PATH)} fill={color} />
      <Path d={buildRowPath(SHADE_PATH)} fill={shadeColor} />
      <RoundStroke
        d={buildRowPath(VEINS_PATH)}

        stroke={veinColor}
        strokeWidth={1.2}
        strokeOpacity={0.6}
      />
    </>
  );
}
