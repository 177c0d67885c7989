import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import { formatTransform, type Placement } from "../../paths/placement";
import { RoundStroke } from "../RoundStroke";

type SnakePlantProps = { placement: Placement; colors: ArtColors };

const BLADE_PATH =
  "M-9 10C-14-50-30-110-14-170C-8-194 0-206 2-230C14-200 22-170 20-130C18-80 12-40 9 10Z";
const BANDS_PATH =
  "M-6-172l6-5l9 5M-12-148l9-6l7 6l9-5M-14-124l8-5l9 6l10-6M-13-100l9-6l7 6l8-4M-10-76l7-5l11 5M-7-52l7-5l6 4M-5-30l5-4l5 4";
const BLADE_PLACEMENTS = [
  { x: -22, y: 0, rotation: -13, scale: 0.92, isMirrored: true },
  { x: 22, y: 0, rotation: 11, scale: 1.02 },
  { x: 0, y: 0, rotation: -2, scale: 1.2 },
  { x: -24, y: 4, rotation: -24, scale: 0.58 },
  { x: 26, y: 4, rotation: 23, scale: 0.66, isMirrored: true },
  { x: 0, y: 0, rotation: 4, scale: 0.7 }
];

/** Six banded blades with yellow edges, 180 wide and 276 tall, rising from the origin. */
export function SnakePlant({ placement, colors }: SnakePlantProps): ReactNode {
  const { foliage, gold } = colors;
  return (
    <G transform={formatTransform(placement)}>
      {BLADE_PLACEMENTS.map((blade, index) => (
        <G key={index} transform={formatTransform(blade)}>
          <Path
            d={BLADE_PATH}
            fill={mixColors(foliage.deep, foliage.base, 0.5 + 0.1 * index)}
            stroke={gold.light}
            strokeWidth={4}
          />
          <RoundStroke d={BANDS_PATH} stroke={foliage.light} strokeWidth={4} />
        </G>
      ))}
    </G>
  );
}
