import type { ReactNode } from "react";
import { Circle, Path } from "react-native-svg";

import { rotateVector } from "../../../services/geometry/rotation";
import type { StickerArtProps } from "../../../types/artwork";
import { createLightRamp } from "../../derivedRamps";
import { Blossoms } from "../../motifs/botanical/Blossoms";
import { Leaves } from "../../motifs/botanical/Leaves";
import { Rose } from "../../motifs/botanical/Rose";
import { createRadialPlacements, type Placement } from "../../paths/placement";
import { buildRadialPath } from "../../paths/repeatPath";
import { buildCirclePath } from "../../paths/shapes";

const RADIUS = 66;

const BLOSSOM_PLACEMENTS = [
  { x: -44, y: 50, scale: 0.24 },
  { x: 44, y: 50, scale: 0.24, rotation: 20 },
  { x: 0, y: -68, scale: 0.18 }
];

export function WreathSticker({ colors }: StickerArtProps): ReactNode {
  const stemNodes = createRadialPlacements(11).map(({ rotation = 0 }) => ({
    ...rotateVector({ x: -RADIUS, y: 0 }, rotation),
    rotation
  }));
  const createLeafPlacements = (angle: number, scale: number): Placement[] =>
    stemNodes.map((node) => ({ ...node, rotation: node.rotation + angle, scale }));
  const berryPath = buildCirclePath(-66, -14, 5);
  return (
    <>
      <Circle r={RADIUS} fill="none" stroke={colors.foliage.dark} strokeWidth={4} />
      <Leaves placements={createLeafPlacements(46, 0.4)} ramp={createLightRamp(colors.foliage)} />
      <Leaves placements={createLeafPlacements(-22, 0.52)} ramp={colors.foliage} />
      <Path d={buildRadialPath(berryPath, 11)} fill={colors.gold.base} />
      <Blossoms placements={BLOSSOM_PLACEMENTS} ramp={colors.gold} colors={colors} />
      <Rose placement={{ x: 0, y: 60, scale: 0.35 }} ramp={colors.petal} />
    </>
  );
}
