import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { ColorRamp } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import {
  buildCurvePath,
  createAlternatingPlacements,
  type CubicCurve
} from "../../paths/cubicCurve";
import { repeatPath } from "../../paths/repeatPath";
import { RoundStroke } from "../RoundStroke";

type PothosVinesProps = { curves: readonly CubicCurve[]; ramp: ColorRamp };

const LEAF_PATH = "M0-4C-10 5-23-4-20-18C-18-30-6-36 0-48C6-36 18-30 20-18C23-4 10 5 0-4Z";
const LIT_HALF_PATH = "M0-4C-10 5-23-4-20-18C-18-30-6-36 0-48Z";
const VEINS_PATH = "M0-4V-36M0-12L11-18M0-22L7-27";
const LEAF_SPACING = 35;

/** One vine of heart-shaped leaves along each curve. The leaves reach 46 units to each side. */
export function PothosVines({ curves, ramp }: PothosVinesProps): ReactNode {
  const leaves = curves.flatMap((curve) => {
    const [start, , , end] = curve;
    const count = Math.round(Math.hypot(end.x - start.x, end.y - start.y) / LEAF_SPACING) + 1;
    return createAlternatingPlacements(curve, {
      count,
      range: [0.04, 1],
      scales: [1.05, 0.66],
      angle: 52
    });
  });
  return (
    <>
      <RoundStroke d={curves.map(buildCurvePath).join("")} stroke={ramp.dark} strokeWidth={3} />
      <Path d={repeatPath(LEAF_PATH, leaves)} fill={ramp.base} />
      <Path d={repeatPath(LIT_HALF_PATH, leaves)} fill={mixColors(ramp.base, ramp.light, 0.65)} />
      <RoundStroke d={repeatPath(VEINS_PATH, leaves)} stroke={ramp.pale} strokeWidth={1.3} />
    </>
  );
}
