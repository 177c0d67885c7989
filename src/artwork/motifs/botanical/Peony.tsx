import { once } from "es-toolkit/function";
import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import { formatTransform, type Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";

type PeonyProps = { placement: Placement; ramp: ColorRamp; colors: ArtColors };

const PETAL_PATH =
  "M0 0C-22-12-46-42-44-68C-43-80-35-86-27-85C-24-97-10-102-2-96C8-104 24-98 27-87C38-88 46-78 45-66C44-40 22-12 0 0Z";
const PETAL_VEIN_PATH =
  "M-12-52Q-20-66-20-82Q-16-66-9-53ZM-1-56Q-2-72 1-88Q3-72 2-56ZM10-52Q18-66 21-80Q21-64 13-51Z";
const STAMEN_PATH = "M-1 0L-1-30C-6-33-4-43 0-43C4-43 6-33 1-30L1 0Z";
const SIDE_CUP_PATH =
  "M-4 62C-46 62-74 28-70-16C-62-24-52-21-48-14C-38-18-28-12-27-3C-10 4 0 30-4 62ZM4 62C0 30 10 2 28-5C30-15 40-20 49-16C54-24 65-26 72-18C75 28 46 62 4 62Z";
const FRONT_CUP_PATH =
  "M0 66C-28 64-46 44-44 18C-40 9-30 8-24 12C-19 2-6 1 0 8C8 0 21 3 24 12C32 7 42 11 45 19C46 44 28 64 0 66Z";
const CUP_VEIN_PATH =
  "M-6 63Q-22 50-24 28Q-18 48-3 62ZM-1 62Q-3 42 0 22Q3 42 2 62ZM4 62Q18 48 23 28Q22 50 7 63ZM-44 40Q-60 22-59-4Q-55 20-43 36ZM44 36Q56 18 60-6Q61 22 45 40Z";

function createFanPlacements(rotations: readonly number[], y: number, scale: number): Placement[] {
  return rotations.map((rotation) => ({ x: 0, y, rotation, scale }));
}

const getPaths = once(() => {
  const outerPetals = createFanPlacements([-154, -103, -50, 2, 53, 104, 156], 0, 1);
  const middlePetals = createFanPlacements([-128, -72, -25, 27, 74, 128, 180], -2, 0.78);
  const innerPetals = createFanPlacements([-48, 0, 48], 4, 0.62);
  const stamens = [
    ...createFanPlacements([-42, -25, -8, 9, 26, 43], 10, 1.15),
    ...createFanPlacements([-34, -15, 2, 19, 36], 16, 0.95)
  ];
  return {
    outerPetals: repeatPath(PETAL_PATH, outerPetals),
    veins: repeatPath(PETAL_VEIN_PATH, outerPetals),
    middlePetals: repeatPath(PETAL_PATH, middlePetals),
    innerPetals: repeatPath(PETAL_PATH, innerPetals),
    stamens: repeatPath(STAMEN_PATH, stamens)
  };
});

/** A ruffled peony head of radius 100, centered on the origin and opening upward. */
export function Peony({ placement, ramp, colors }: PeonyProps): ReactNode {
  const paths = getPaths();
  return (
    <G transform={formatTransform(placement)}>
      <Path d={paths.outerPetals} fill={mixColors(ramp.base, ramp.light, 0.3)} />
      <Path d={paths.veins} fill={ramp.pale} />
      <Path d={paths.middlePetals} fill={ramp.dark} />
      <Path d={paths.innerPetals} fill={ramp.deep} />
      <Path d={paths.stamens} fill={colors.amber.light} />
      <Path d={SIDE_CUP_PATH} fill={mixColors(ramp.base, ramp.light, 0.6)} />
      <Path d={FRONT_CUP_PATH} fill={mixColors(ramp.light, ramp.pale, 0.4)} />
      <Path d={CUP_VEIN_PATH} fill={ramp.dark} fillOpacity={0.55} />
    </G>
  );
}
