import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import { formatTransform, type Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";

type ConeflowerProps = { placement: Placement; ramp: ColorRamp; colors: ArtColors };

const PETAL_PATH = "M-5 0C-13-20-17-48-10-68C-7-77-2-79 0-74C4-79 9-75 11-67C17-46 12-20 5 0Z";
const PETAL_VEIN_PATH = "M-1-8Q-4-36 0-62Q1-36 1-8Z";
const CONE_PATH = "M-30 0C-32-22-17-41 0-41C17-41 32-22 30 0C20 11-20 11-30 0Z";
const SEEDS_PATH =
  "M-21-3l-1-3M-11 1l0-3M0 2v-3M11 1v-3M21-3l1-3M-17-15l-1-3M-6-11v-3M6-11v-3M17-15l1-3M-10-26l-1-3M0-23v-3M10-26l1-3M0-34v-2";
const BACK_PETALS: Placement[] = [
  { x: -20, y: -6, rotation: -102, scale: 0.92 },
  { x: -12, y: 0, rotation: -148 },
  { x: 0, y: 0, rotation: 180 },
  { x: 12, y: 0, rotation: 146 },
  { x: 20, y: -6, rotation: 100, scale: 0.9 }
];
const FRONT_PETALS: Placement[] = [
  { x: -19, y: -2, rotation: -127 },
  { x: -8, y: 2, rotation: -166, scale: 1.06 },
  { x: 8, y: 2, rotation: 165, scale: 1.02 },
  { x: 19, y: -2, rotation: 124 }
];

/** A coneflower in side view, 175 wide, from y = -41 to 84. The origin is the base of its cone. */
export function Coneflower({ placement, ramp, colors }: ConeflowerProps): ReactNode {
  return (
    <G transform={formatTransform(placement)}>
      <Path d={repeatPath(PETAL_PATH, BACK_PETALS)} fill={ramp.dark} />
      <Path
        d={repeatPath(PETAL_PATH, FRONT_PETALS)}
        fill={mixColors(ramp.base, ramp.light, 0.35)}
      />
      <Path d={repeatPath(PETAL_VEIN_PATH, FRONT_PETALS)} fill={ramp.dark} />
      <Path
        d={CONE_PATH}
        fill={mixColors(colors.gold.deep, colors.black, colors.isDark ? 0.15 : 0.7)}
      />
      <Path d={SEEDS_PATH} stroke={colors.gold.base} strokeWidth={3.4} strokeLinecap="round" />
    </G>
  );
}
