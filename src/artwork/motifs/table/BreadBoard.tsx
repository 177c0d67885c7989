import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors } from "../../../types/artwork";
import { createCrustRamp } from "../../derivedRamps";
import { createLinearPlacements, formatTransform, type Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { buildCirclePath } from "../../paths/shapes";
import { RoundStroke } from "../RoundStroke";

type BreadBoardProps = { placement: Placement; colors: ArtColors };

const BOARD_PATH =
  "M-170-105H120Q150-105 152-74C154-36 160-20 190-20C204-20 210-28 224-28C262-28 262 28 224 28C210 28 204 20 190 20C160 20 154 36 152 74Q150 105 120 105H-170Q-200 105-200 75V-75Q-200-105-170-105ZM228-9C216-9 216 9 228 9C240 9 240-9 228-9Z";
const GRAIN_PATH =
  "M-180 0C-80 10 20-8 196 0M-170 92Q-40 84 110 93M96 60Q120 54 138 58M-170-93Q-20-98 110-92";
const LOAF_PATH =
  "M-220-48C-216-84-150-94-40-94C60-94 136-84 142-50C138-16 60-6-40-6C-150-6-216-14-220-48Z";
const LOAF_SHADE_PATH = "M-220-48C-180-14 90-14 142-50C138-16 60-6-40-6C-150-6-216-14-220-48Z";
const SCORE_PATH = "M-26 20C-22-2 0-22 28-24C22-2 2 16-26 20Z";
const SCORE_EDGE_PATH = "M-26 20C-22-2 0-22 28-24";
const SLICE_PATH = "M-30 0C-32-26-14-38 2-38C22-38 32-20 31 2C30 24 18 37 0 37C-20 37-29 22-30 0Z";
const CRUMB_PATH = "M-10-16h1M8-20v2M12 0h1M-4 2v2M-14 14h1M6 20h2";
const CHEESE_PATH = "M14 56L112 14Q134 44 124 80Z";
const CHEESE_SIDE_PATH = "M14 56L124 80L122 94L14 68Z";

/**
 * A baguette, slices and cheese on a board, seen from above. It is 475 by 210, centered on
 * the origin.
 */
export function BreadBoard({ placement, colors }: BreadBoardProps): ReactNode {
  const crust = createCrustRamp(colors);
  const scores = createLinearPlacements(5, { x: -158, y: -54 }, { x: 59, y: 0 });
  const slices = createLinearPlacements(3, { x: -140, y: 50, rotation: 14 }, { x: 54, y: 0 });
  return (
    <G transform={formatTransform(placement)}>
      <Path d={BOARD_PATH} transform="translate(5 7)" fill={colors.black} fillOpacity={0.16} />
      <Path d={BOARD_PATH} fill={crust.deep} />
      <RoundStroke d={GRAIN_PATH} stroke={crust.dark} strokeWidth={2} />
      <Path d={LOAF_PATH} fill={crust.base} />
      <Path d={LOAF_SHADE_PATH} fill={crust.dark} />
      <Path d={repeatPath(SCORE_PATH, scores)} fill={crust.pale} />
      <RoundStroke d={repeatPath(SCORE_EDGE_PATH, scores)} stroke={crust.dark} strokeWidth={3.5} />
      {slices.map((slice) => (
        <Path
          key={slice.x}
          d={SLICE_PATH}
          transform={formatTransform(slice)}
          fill={crust.pale}
          stroke={crust.base}
          strokeWidth={6}
        />
      ))}
      <RoundStroke d={repeatPath(CRUMB_PATH, slices)} stroke={crust.light} strokeWidth={5} />
      <Path d={CHEESE_SIDE_PATH} fill={crust.base} />
      <Path d={CHEESE_PATH} fill={crust.light} />
      <Path
        d={buildCirclePath(100, 40, 8) + buildCirclePath(68, 52, 6) + buildCirclePath(106, 64, 5)}
        fill={crust.base}
      />
    </G>
  );
}
