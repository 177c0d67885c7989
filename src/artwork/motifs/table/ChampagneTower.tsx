import type { ReactNode } from "react";
import { G } from "react-native-svg";

import { ChampagneBubbles } from "./ChampagneBubbles";
import { ChampagneCoupes, COUPE_SIZE } from "./ChampagneCoupes";
import type { ArtColors } from "../../../types/artwork";
import {
  createLinearPlacements,
  formatTransform,
  type Placement,
  transformPoint
} from "../../paths/placement";
import { Glints } from "../sky/Glints";

type ChampagneTowerProps = { placement: Placement; rowCount: number; colors: ArtColors };

/** Relative to the rim of the top coupe. */
const BUBBLES = [
  { x: -62, y: -30, scale: 0.9 },
  { x: -92, y: -62, scale: 0.55 },
  { x: 58, y: -42, scale: 1.2 },
  { x: 104, y: -56, scale: 0.6 },
  { x: -140, y: 30, scale: 1.3 },
  { x: -176, y: 96, scale: 0.7 },
  { x: -132, y: 128, scale: 0.9 },
  { x: -226, y: 150, scale: 1.1 },
  { x: 146, y: 48, scale: 0.8 },
  { x: 186, y: 110, scale: 1.4 },
  { x: 128, y: 140, scale: 0.6 },
  { x: 244, y: 196, scale: 0.7 },
  { x: -256, y: 262, scale: 0.7 },
  { x: 262, y: 300, scale: 1.1 },
  { x: -240, y: 330, scale: 0.9 }
];
const GLINTS = [
  { x: 0, y: -44, scale: 1.05 },
  { x: -196, y: 190, scale: 0.6 },
  { x: 96, y: 2, scale: 0.5 }
];

function createCoupePlacements(rowCount: number): Placement[] {
  const { width, height } = COUPE_SIZE;
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    createLinearPlacements(
      rowIndex + 1,
      { x: (-rowIndex * width) / 2, y: (rowIndex + 1) * height },
      { x: width, y: 0 }
    )
  ).flat();
}

/** A pyramid of `rowCount` rows of coupes that stands on the origin. Bubbles rise 100 above it. */
export function ChampagneTower({ placement, rowCount, colors }: ChampagneTowerProps): ReactNode {
  const topRim = transformPoint({ x: 0, y: -rowCount * COUPE_SIZE.height }, placement);
  return (
    <G transform={formatTransform({ ...placement, ...topRim })}>
      <ChampagneCoupes placements={createCoupePlacements(rowCount)} colors={colors} />
      <ChampagneBubbles placements={BUBBLES} ramp={colors.yellow} />
      <Glints placements={GLINTS} color={colors.white} />
    </G>
  );
}
