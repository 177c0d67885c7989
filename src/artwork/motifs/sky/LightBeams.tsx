import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { Point } from "../../../types/geometry";
import { formatTransform } from "../../paths/placement";
import { buildRadialPath } from "../../paths/repeatPath";

type LightBeamsProps = { center: Point; beamCount: number; color: string };

/** Spans 7.6°, and reaches every corner of the tallest card from any point on it. */
const BEAM_PATH = "M0 0L-120-1800H120Z";

/** Evenly spaced wedges of light that radiate from `center` past the card's edges. */
export function LightBeams({ center: { x, y }, beamCount, color }: LightBeamsProps): ReactNode {
  return (
    <Path
      d={buildRadialPath(BEAM_PATH, beamCount)}
      transform={formatTransform({ x, y })}
      fill={color}
    />
  );
}
