import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { BackdropProps } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import { createWhiteRamp } from "../../derivedRamps";
import { Blossoms } from "../../motifs/botanical/Blossoms";
import { Leaves } from "../../motifs/botanical/Leaves";
import { Sprigs } from "../../motifs/botanical/Sprigs";
import { Tulip } from "../../motifs/botanical/Tulip";
import { RoundStroke } from "../../motifs/RoundStroke";
import { formatTransform } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";

const GROUND_PATH = "M0-104C160-118 300-96 500-98C700-100 840-118 1000-102V0H0Z";
const PUDDLE_PATH =
  "M-100 0C-104-14-60-18-30-16C0-22 70-20 84-10C116-6 108 12 64 13C30 22-30 18-50 13C-80 14-98 8-100 0Z";
const RIPPLES_PATH =
  "M-18-1a18 4 0 1 0 36 0a18 4 0 1 0-36 0M-34-8C-62-2-52 8-20 10M34-8C62-2 52 8 20 10";
const PUDDLE_PLACEMENTS = [
  { x: 270, y: -30, scale: 0.85 },
  { x: 730, y: -27, isMirrored: true }
];
const STEMS_PATH = "M70 0Q62-110 92-190M128 0Q128-70 156-118M30 0Q36-60 26-104";
const SPRIG_PLACEMENTS = [
  { x: 12, y: 0, scale: 1.6, rotation: -2 },
  { x: 96, y: 10, scale: 0.95, rotation: 30 }
];
const LEAF_PLACEMENTS = [
  { x: 68, y: 4, rotation: -30 },
  { x: 70, y: 6, rotation: 22, scale: 1.1 }
];
const BLOSSOM_PLACEMENTS = [
  { x: 156, y: -120, scale: 0.27 },
  { x: 26, y: -108, scale: 0.23, rotation: 30 }
];

/** A wet lawn along the bottom edge, with puddles and a flower clump in each corner. */
export function RainyGround({
  colors,
  layout,
  flowerScale
}: BackdropProps & { flowerScale: number }): ReactNode {
  const { foliage, isDark } = colors;
  const clumps = [
    { x: 0, y: 0, scale: flowerScale },
    { x: layout.width, y: 0, scale: 0.86 * flowerScale, isMirrored: true }
  ];
  return (
    <G transform={formatTransform({ x: 0, y: layout.height })}>
      <Path
        d={GROUND_PATH}
        fill={isDark ? foliage.deep : mixColors(foliage.light, foliage.pale, 0.15)}
      />
      <Path
        d={repeatPath(PUDDLE_PATH, PUDDLE_PLACEMENTS)}
        fill={isDark ? foliage.base : colors.background}
      />
      <RoundStroke
        d={repeatPath(RIPPLES_PATH, PUDDLE_PLACEMENTS)}
        stroke={foliage.light}
        strokeWidth={2.4}
      />
      {clumps.map((clump) => (
        <G key={clump.x} transform={formatTransform(clump)}>
          <Sprigs placements={SPRIG_PLACEMENTS} ramp={foliage} />
          <RoundStroke d={STEMS_PATH} stroke={foliage.dark} strokeWidth={4.5} />
          <Leaves placements={LEAF_PLACEMENTS} ramp={foliage} />
          <Tulip placement={{ x: 90, y: -185, scale: 0.46, rotation: 20 }} ramp={colors.gold} />
          <Blossoms
            placements={BLOSSOM_PLACEMENTS}
            ramp={createWhiteRamp(colors)}
            colors={colors}
          />
        </G>
      ))}
    </G>
  );
}
