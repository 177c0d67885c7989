import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import { LaurelLeaves } from "./LaurelLeaves";
import { convertRadiansToDegrees, rotateVector } from "../../../services/geometry/rotation";
import type { ArtColors } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import { formatTransform, type Placement, selectByStride } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { buildCirclePath } from "../../paths/shapes";
import { RoundStroke } from "../RoundStroke";

type LaurelBranchProps = {
  placement: Placement;
  radiusX: number;
  radiusY: number;
  colors: ArtColors;
};

const NODE_COUNT = 15;
/** Degrees, counterclockwise from the bottom of the ellipse. */
const FIRST_NODE_ANGLE = 17;
const LAST_NODE_ANGLE = 169;

const BERRY_STALKS_PATH = "M0 0Q30-30 76-92M52-60Q70-64 88-70M52-60Q54-80 56-98";
const BERRIES: readonly Placement[] = [
  { x: 78, y: -95, scale: 1.1 },
  { x: 90, y: -71, scale: 0.95 },
  { x: 55, y: -101, scale: 0.85 }
];

/** Returns the node at `progress`, in [0, 1]. Nodes get smaller and denser toward the tip. */
function getNode(progress: number, radiusX: number, radiusY: number): Placement {
  const easedProgress = progress * (1.08 - 0.08 * progress);
  const angle = FIRST_NODE_ANGLE + (LAST_NODE_ANGLE - FIRST_NODE_ANGLE) * easedProgress;
  const direction = rotateVector({ x: 0, y: 1 }, -angle);
  return {
    x: Math.round(radiusX * direction.x),
    y: Math.round(radiusY * direction.y),
    rotation: convertRadiansToDegrees(Math.atan2(radiusX * direction.y, radiusY * direction.x)),
    scale: 1.04 - 0.34 * progress ** 2
  };
}

/** The right half of a wreath on an ellipse about the origin. Leaves reach 60 in and 115 out. */
export function LaurelBranch({
  placement,
  radiusX,
  radiusY,
  colors
}: LaurelBranchProps): ReactNode {
  const { amber, foliage, red } = colors;
  const nodes = Array.from({ length: NODE_COUNT }, (_, index) =>
    getNode(index / (NODE_COUNT - 1), radiusX, radiusY)
  );
  const berryNodes = selectByStride(nodes.slice(2, -1), 2, 0);
  const tip = getNode(1, radiusX, radiusY);
  const stemPath = `M0 ${radiusY}A${radiusX} ${radiusY} 0 0 0 ${tip.x} ${tip.y}`;
  const buildBerriesPath = (x: number, y: number, radius: number): string =>
    repeatPath(repeatPath(buildCirclePath(x, y, radius), BERRIES), berryNodes);
  const sideLeafColors = {
    color: amber.base,
    shadeColor: mixColors(amber.dark, amber.deep, 0.55),
    veinColor: amber.deep
  };
  return (
    <G transform={formatTransform(placement)}>
      <LaurelLeaves
        nodes={nodes.slice(1)}
        offset={{ x: 10, y: 12, rotation: 47, scale: 1.06 }}
        color={colors.isDark ? foliage.base : foliage.light}
        shadeColor={colors.isDark ? foliage.dark : mixColors(foliage.base, foliage.light, 0.5)}
        veinColor={foliage.dark}
      />
      <RoundStroke d={stemPath} stroke={amber.deep} strokeWidth={7} />
      <Path
        d={repeatPath(BERRY_STALKS_PATH, berryNodes)}
        fill="none"
        stroke={amber.dark}
        strokeWidth={2.6}
      />
      <LaurelLeaves
        nodes={nodes}
        offset={{ x: 0, y: 0, rotation: 33, scale: 1.08 }}
        {...sideLeafColors}
      />
      <LaurelLeaves
        nodes={nodes}
        offset={{ x: 0, y: 0, rotation: -44, scale: 0.88, isMirrored: true }}
        {...sideLeafColors}
      />
      <LaurelLeaves
        nodes={nodes}
        offset={{ x: 0, y: -4, rotation: 2, scale: 0.8 }}
        color={mixColors(amber.light, amber.pale, 0.3)}
        shadeColor={mixColors(amber.base, amber.light, 0.3)}
        veinColor={amber.dark}
      />
      <Path d={buildBerriesPath(0, 0, 10)} fill={red.dark} />
      <Path d={buildBerriesPath(-1, -1.5, 8)} fill={colors.isDark ? red.base : red.light} />
      <Path d={buildBerriesPath(-3, -4, 2.5)} fill={red.pale} />
    </G>
  );
}
