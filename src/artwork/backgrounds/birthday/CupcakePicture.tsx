import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { ArtColors } from "../../../types/artwork";
import { createWhiteRamp } from "../../derivedRamps";
import { buildCylinderPath } from "../../motifs/table/cakeGeometry";
import { Cupcake } from "../../motifs/table/Cupcake";
import { RoundBerries } from "../../motifs/table/RoundBerries";
import { Strawberries } from "../../motifs/table/Strawberries";
import type { Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { SPARKLE_PATH } from "../../paths/shapes";

/** Rays from the candle's flame to the edges of the picture. */
const RAYS_PATH =
  "M2-146L-12-200H16ZM2-146L44-200H96ZM2-146L-40-200H-92ZM2-146L200-190V-132ZM2-146L-200-190V-132ZM2-146L200-78V-10ZM2-146L-200-78V-10ZM2-146L200 80V200H186ZM2-146L-200 80V200H-186ZM2-146L100 200H36ZM2-146L-100 200H-36Z";
const TABLE_PATH = "M-200.5 128H200.5V201H-200.5Z";
const SPARKLES: readonly Placement[] = [
  { x: -140, y: -140, scale: 2 },
  { x: -84, y: -92, scale: 1 },
  { x: -160, y: -30, scale: 1.3 },
  { x: -134, y: 50, scale: 0.8 },
  { x: 92, y: -158, scale: 1.1 },
  { x: 146, y: -92, scale: 2.1 },
  { x: 128, y: -14, scale: 0.8 },
  { x: 162, y: 48, scale: 1.3 }
];
const STRAWBERRIES: readonly Placement[] = [{ x: 96, y: 140, scale: 0.35, rotation: 24 }];
const ROUND_BERRIES: readonly Placement[] = [
  { x: -108, y: 152, rotation: -30 },
  { x: -84, y: 158, scale: 1.1 }
];

/** A cupcake on a plate, which fills the picture of an `InstantPrint`. */
export function CupcakePicture({ colors }: { colors: ArtColors }): ReactNode {
  return (
    <>
      <Path d={RAYS_PATH} fill={colors.foliage.base} fillOpacity={0.7} />
      <Path d={TABLE_PATH} fill={colors.gold.base} />
      <Path d={buildCylinderPath({ y: 166, radius: 142 }, 4)} fill={createWhiteRamp(colors).deep} />
      <Path
        d={buildCylinderPath({ y: 162, radius: 150 }, 0) + repeatPath(SPARKLE_PATH, SPARKLES)}
        fill={colors.white}
      />
      <Cupcake placement={{ x: 0, y: 168, scale: 1.2 }} ramp={colors.petal} colors={colors} />
      <Strawberries placements={STRAWBERRIES} colors={colors} />
      <RoundBerries placements={ROUND_BERRIES} ramp={colors.petal} />
    </>
  );
}
