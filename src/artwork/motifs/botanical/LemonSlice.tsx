import type { ReactNode } from "react";
import { Circle, G, Path } from "react-native-svg";

import type { ArtColors } from "../../../types/artwork";
import { formatTransform, type Placement } from "../../paths/placement";
import { buildRadialPath } from "../../paths/repeatPath";

type LemonSliceProps = { placement: Placement; colors: ArtColors };

const SEGMENT_COUNT = 9;
const SEGMENT_PATH = "M-2-12L-22-66Q-25-75-16-78Q0-82 16-78Q25-75 22-66L2-12Q0-9-2-12Z";
const SEGMENT_CORE_PATH = "M-2-12L-15-48L-7-42L-5-60L2-46L10-58L11-37L2-12Q0-9-2-12Z";
const PULP_PATH = "M-11-58Q-18-70-13-72Q-9-72-11-58ZM4-58Q1-74 6-74Q11-73 4-58Z";

/** The cut face of a lemon, of radius 100 and centered on the origin. */
export function LemonSlice({ placement, colors }: LemonSliceProps): ReactNode {
  const { yellow, white } = colors;
  return (
    <G transform={formatTransform(placement)}>
      <Circle r={100} fill={yellow.dark} />
      <Circle r={91} fill={white} stroke={yellow.light} strokeWidth={6} />
      <Path d={buildRadialPath(SEGMENT_PATH, SEGMENT_COUNT)} fill={yellow.base} />
      <Path d={buildRadialPath(SEGMENT_CORE_PATH, SEGMENT_COUNT)} fill={yellow.light} />
      <Path d={buildRadialPath(PULP_PATH, SEGMENT_COUNT)} fill={yellow.pale} />
    </G>
  );
}
