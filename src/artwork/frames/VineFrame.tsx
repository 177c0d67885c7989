import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import { FrameMat } from "./FrameMat";
import type { FrameArtProps } from "../../types/artwork";
import { createLightRamp } from "../derivedRamps";
import { Blossoms } from "../motifs/botanical/Blossoms";
import { RoundStroke } from "../motifs/RoundStroke";
import {
  buildInsetOutlinePath,
  createCornerPlacements,
  createEdgePlacements
} from "../paths/borderGeometry";
import { repeatPath } from "../paths/repeatPath";
import { buildCirclePath } from "../paths/shapes";

const LEAF_PATH = "M0 0C-13-10-12-28 0-42C12-28 13-10 0 0Z";
const LEAF_HALF_PATH = "M0 0V-42C12-28 13-10 0 0Z";
const STEM_PATH = "M-64 0Q-32-16 0 0T64 0M-56-4Q-50-8-50-18M8 4Q14 8 14 18";

const LEAF_PLACEMENTS = [
  { x: -58, y: -3, rotation: 114 },
  { x: -34, y: -8, scale: 0.86, rotation: 66 },
  { x: 6, y: 3, rotation: 66 },
  { x: 30, y: 8, scale: 0.86, rotation: 114 }
];

/** A waving vine with leaves and berries, and a blossom in each corner. */
export function VineFrame({ colors, ...cardSize }: FrameArtProps): ReactNode {
  const waves = createEdgePlacements(cardSize, { inset: 32, cornerLength: 52, repeatLength: 128 });
  const blossoms = createCornerPlacements(cardSize, 40).map((corner) => ({
    ...corner,
    scale: 0.33
  }));
  const outerBerryPath = buildCirclePath(-50, -19, 6);
  const innerBerryPath = buildCirclePath(14, 19, 6);
  return (
    <>
      <FrameMat cardSize={cardSize} thickness={63} color={colors.backgroundTint} />
      <RoundStroke
        d={buildInsetOutlinePath(cardSize, 63)}
        stroke={colors.foliage.light}
        strokeWidth={2}
      />
      <RoundStroke
        d={repeatPath(STEM_PATH, waves)}
        stroke={colors.foliage.dark}
        strokeWidth={3.5}
      />
      <Path
        d={repeatPath(repeatPath(LEAF_PATH, LEAF_PLACEMENTS), waves)}
        fill={colors.foliage.base}
      />
      <Path
        d={repeatPath(repeatPath(LEAF_HALF_PATH, LEAF_PLACEMENTS), waves)}
        fill={colors.foliage.light}
      />
      <Path d={repeatPath(outerBerryPath, waves)} fill={colors.petal.light} />
      <Path d={repeatPath(innerBerryPath, waves)} fill={colors.gold.base} />
      <Blossoms
        placements={blossoms}
        ramp={colors.isDark ? colors.petal : createLightRamp(colors.petal)}
        colors={colors}
      />
    </>
  );
}
