import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ColorRamp } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import { createRadialPlacements, formatTransform, type Placement } from "../../paths/placement";
import { buildRadialPath, repeatPath } from "../../paths/repeatPath";

type RoseProps = { placement: Placement; ramp: ColorRamp };

const PETAL_PATH = "M0 0L-50-44C-58-70-38-92-14-93C-6-94 0-101 8-99C36-96 58-72 51-42Z";
const CUP_PATH = "M-54-18C-56-48-28-64 2-63C34-63 58-44 54-16C60 28 36 58 0 58C-36 58-60 28-54-18Z";
const OPENING_PATH =
  "M-45-27C-42-46-20-55 2-54C26-54 46-43 45-25C40 0 16 14 0 14C-18 14-44-2-45-27Z";
const SPIRAL_PATH =
  "M-36-31C-28-50 8-54 28-41C6-45-18-42-28-24ZM36-36C44-14 16 6-12 2C8-8 28-16 36-36ZM-38-22C-24-12-8-10 8-13C-2 0-30 2-38-22ZM-20-26C-14-42 16-42 26-32C22-22 10-16-2-18C6-21 12-25 12-29C4-34-8-31-10-20Z";
const RIGHT_PETAL_PATH =
  "M58-22C64 26 38 58 0 58C-12 58-24 54-32 48C-22 12 22 8 40-12C46-18 52-22 58-22Z";
const LEFT_PETAL_PATH =
  "M-58-22C-50-20-44-14-38-8C-18 8 20 14 30 50C22 55 12 58 0 58C-38 58-64 26-58-22Z";
const VEIN_PATH =
  "M-10 53Q-38 42-46 8Q-34 38-8 51ZM-2 52Q-18 40-22 18Q-13 38 0 50ZM32 42Q46 26 48 2Q51 28 33 44ZM-4 12Q22 24 30 50L34 48Q28 24 0 10Z";

/** A cupped garden rose of radius 100, centered on the origin and opening upward. */
export function Rose({ placement, ramp }: RoseProps): ReactNode {
  const middlePetals = createRadialPlacements(5, 38).map((petal) => ({ ...petal, scale: 0.82 }));
  return (
    <G transform={formatTransform(placement)}>
      <Path d={buildRadialPath(PETAL_PATH, 5)} fill={mixColors(ramp.base, ramp.dark, 0.7)} />
      <Path d={repeatPath(PETAL_PATH, middlePetals)} fill={mixColors(ramp.dark, ramp.deep, 0.45)} />
      <Path d={CUP_PATH} fill={ramp.base} />
      <Path d={OPENING_PATH} fill={ramp.deep} />
      <Path d={SPIRAL_PATH + RIGHT_PETAL_PATH} fill={mixColors(ramp.base, ramp.light, 0.25)} />
      <Path d={LEFT_PETAL_PATH} fill={mixColors(ramp.base, ramp.light, 0.8)} />
      <Path d={VEIN_PATH} fill={ramp.dark} />
    </G>
  );
}
