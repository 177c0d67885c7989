import { once } from "es-toolkit/function";
import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import {
  buildCurvePath,
  createAlternatingPlacements,
  type CubicCurve,
  getCurvePlacement
} from "../../paths/cubicCurve";
import { formatTransform, type Placement, selectByStride } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { RoundStroke } from "../RoundStroke";

export type EucalyptusVariety = "silverDollar" | "babyBlue" | "willow";

type EucalyptusSprigProps = {
  placement: Placement;
  variety: EucalyptusVariety;
  ramp: ColorRamp;
  colors: ArtColors;
};

type LeafStyle = {
  bladePath: string;
  veinPath: string;
  count: number;
  angle: number;
  tipScale: number;
};

type SprigPaths = { leftLeaves: string; rightLeaves: string; veins: string };

const STEM_CURVE: CubicCurve = [
  { x: 0, y: 0 },
  { x: -8, y: -80 },
  { x: 0, y: -160 },
  { x: 34, y: -236 }
];

const SILVER_DOLLAR_LEAF: LeafStyle = {
  bladePath:
    "M-1 0L-1-9C-20-12-32-26-30-43C-28-60-12-68 2-73C14-68 31-58 31-40C31-24 18-12 1-9L1 0Z",
  veinPath: "M0-11Q-2-38 1-62M-1-24Q-10-28-16-38M-1-34Q9-39 14-48",
  count: 7,
  angle: 58,
  tipScale: 0.64
};
const BABY_BLUE_LEAF: LeafStyle = {
  bladePath: "M0 1C-22-2-24-30-7-37Q-1-39 2-41C24-34 24-4 0 1Z",
  veinPath: "M0-5Q-1-17 1-28",
  count: 14,
  angle: 66,
  tipScale: 0.52
};
const WILLOW_LEAF: LeafStyle = {
  bladePath: "M0 0C-18-26-15-66 8-104C12-68 18-30 0 0Z",
  veinPath: "M0-8Q-3-48 5-88",
  count: 8,
  angle: 30,
  tipScale: 0.7
};

function buildSprigPaths({ bladePath, veinPath, count, angle, tipScale }: LeafStyle): SprigPaths {
  const leaves = [
    ...createAlternatingPlacements(STEM_CURVE, {
      count,
      angle,
      range: [0.12, 0.94],
      scales: [1, tipScale]
    }),
    { ...getCurvePlacement(STEM_CURVE, 1), scale: 0.9 * tipScale }
  ];
  return {
    leftLeaves: repeatPath(bladePath, selectByStride(leaves, 2, 1)),
    rightLeaves: repeatPath(bladePath, selectByStride(leaves, 2, 0)),
    veins: repeatPath(veinPath, leaves)
  };
}

const PATH_GETTERS: Record<EucalyptusVariety, () => SprigPaths> = {
  silverDollar: once(() => buildSprigPaths(SILVER_DOLLAR_LEAF)),
  babyBlue: once(() => buildSprigPaths(BABY_BLUE_LEAF)),
  willow: once(() => buildSprigPaths(WILLOW_LEAF))
};

/** A eucalyptus sprig, up to 140 wide and 295 tall, rising from the origin and curving right. */
export function EucalyptusSprig({
  placement,
  variety,
  ramp,
  colors
}: EucalyptusSprigProps): ReactNode {
  const paths = PATH_GETTERS[variety]();
  return (
    <G transform={formatTransform(placement)}>
      <Path d={paths.leftLeaves} fill={ramp.dark} />
      <RoundStroke
        d={buildCurvePath(STEM_CURVE)}
        stroke={mixColors(ramp.deep, colors.gold.deep, 0.4)}
        strokeWidth={3}
      />
      <Path d={paths.rightLeaves} fill={ramp.base} />
      <RoundStroke d={paths.veins} stroke={colors.white} strokeOpacity={0.45} strokeWidth={1.4} />
    </G>
  );
}
