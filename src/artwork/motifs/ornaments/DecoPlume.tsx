import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors } from "../../../types/artwork";
import { formatTransform, type Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";

type DecoPlumeProps = { placement: Placement; colors: ArtColors };

export const PLUME_SIZE = { width: 140, height: 375 };

const FROND_PATH = "M0 0C-18-130-10-280 76-372C70-260 44-120 0 0Z";
const SHADED_HALF_PATH = "M0 0C12-130 26-270 76-372C70-260 44-120 0 0Z";

const FRONDS = [
  { x: 0, y: 0, rotation: -2 },
  { x: 0, y: 0, scale: 0.8, rotation: 11 },
  { x: 0, y: 0, scale: 0.61, rotation: 24 },
  { x: 0, y: 0, scale: 0.46, rotation: 39 },
  { x: 0, y: 0, scale: 0.36, rotation: 56 }
];

/** Five gilded palm fronds that fan out above and right of the origin, within `PLUME_SIZE`. */
export function DecoPlume({ placement, colors }: DecoPlumeProps): ReactNode {
  const { petal, amber } = colors;
  return (
    <G
      transform={formatTransform(placement)}
      stroke={amber.base}
      strokeWidth={2.5}
      strokeLinejoin="round"
    >
      {FRONDS.map((frond, index) => (
        <G key={index}>
          <Path
            d={repeatPath(FROND_PATH, [frond])}
            fill={index % 2 === 0 ? petal.base : amber.pale}
          />
          <Path
            d={repeatPath(SHADED_HALF_PATH, [frond])}
            fill={index % 2 === 0 ? petal.dark : amber.light}
          />
        </G>
      ))}
    </G>
  );
}
