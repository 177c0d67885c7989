import { once } from "es-toolkit/function";
import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import { createRadialPlacements, formatTransform, type Placement } from "../../paths/placement";
import { buildRadialPath, repeatPath } from "../../paths/repeatPath";
import { buildCirclePath } from "../../paths/shapes";

type PoppyProps = { placement: Placement; ramp: ColorRamp; colors: ArtColors };

const PETAL_PATH =
  "M0 8C-28 0-58-22-57-52C-57-64-50-71-44-74C-42-86-30-93-21-91C-13-101 2-102 10-96C21-99 35-92 39-81C51-77 58-64 56-50C54-22 28 0 0 8Z";
const CREASE_PATH =
  "M-10-24Q-30-46-38-72Q-24-48-6-28ZM-3-28Q-12-56-12-84Q-7-56 1-28ZM3-28Q10-52 12-78Q15-52 7-26ZM8-24Q28-44 36-70Q32-42 11-21Z";
const FRONT_PETAL_PATH =
  "M-58 42C-50 28-40 32-30 32C-20 28-12 37-1 35C11 31 19 36 29 31C40 26 54 26 60 38C62 60 50 74 40 79C34 94 16 99 5 95C-10 101-30 94-36 82C-52 76-62 60-58 42Z";
const FRONT_RIM_PATH =
  "M-58 42C-50 28-40 32-30 32C-20 28-12 37-1 35C11 31 19 36 29 31C40 26 54 26 60 38C50 34 44 39 32 43C20 47 12 42 0 45C-12 48-20 40-32 42C-42 43-50 38-58 42Z";
const FRONT_CREASE_PATH =
  "M-10 92Q-34 78-42 54Q-30 76-6 90ZM-4 92Q-20 74-22 52Q-16 74 0 92ZM2 92Q10 74 8 55Q15 74 6 92ZM8 91Q30 76 37 52Q34 80 12 92Z";
const BLOTCH_PATH = "M0 0L-12-30L-10-44L-5-37L0-50L5-37L11-43L12-30Z";
const CAPSULE_RAY_PATH = "M0 0Q-4-9 0-14Q4-9 0 0Z";
const BACK_PETALS: Placement[] = [
  { x: 0, y: 0, rotation: -36 },
  { x: 0, y: 0, rotation: 42, scale: 0.95 }
];
const SIDE_PETALS: Placement[] = [
  { x: 0, y: 2, rotation: -110 },
  { x: 0, y: 0, rotation: 114 }
];

const getPaths = once(() => {
  const stamens = createRadialPlacements(9);
  const antherPath = buildCirclePath(0, -33, 2.7) + buildCirclePath(9, -25, 2.2);
  return {
    backPetals: repeatPath(PETAL_PATH, BACK_PETALS),
    sidePetals: repeatPath(PETAL_PATH, SIDE_PETALS),
    creases: repeatPath(CREASE_PATH, [...BACK_PETALS, ...SIDE_PETALS]),
    blotch: repeatPath(BLOTCH_PATH, stamens),
    anthersAndCapsule: repeatPath(antherPath, stamens) + buildCirclePath(0, 0, 16),
    capsuleRays: buildRadialPath(CAPSULE_RAY_PATH, 7)
  };
});

/** A cupped poppy head of radius 100, centered on the origin. */
export function Poppy({ placement, ramp, colors }: PoppyProps): ReactNode {
  const paths = getPaths();
  return (
    <G transform={formatTransform(placement)}>
      <Path d={paths.backPetals} fill={ramp.dark} />
      <Path d={paths.sidePetals} fill={ramp.base} />
      <Path d={paths.creases} fill={ramp.deep} fillOpacity={0.55} />
      <Path d={paths.blotch} fill={colors.black} />
      <Path d={paths.anthersAndCapsule} fill={colors.gold.pale} />
      <Path d={paths.capsuleRays} fill={colors.foliage.base} />
      <Path d={FRONT_PETAL_PATH} fill={mixColors(ramp.base, ramp.light, 0.4)} />
      <Path d={FRONT_RIM_PATH + FRONT_CREASE_PATH} fill={ramp.light} />
    </G>
  );
}
