import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import { formatTransform, type Placement } from "../../paths/placement";
import { buildCirclePath } from "../../paths/shapes";

type SleepingFaceProps = { placement: Placement; lineColor: string; cheekColor: string };

const EYES_AND_MOUTH_PATH = "M-36-8Q-25 5-14-8M14-8Q25 5 36-8M-8 15Q0 23 8 15";
const LASHES_PATH = "M-33-4L-37 0M-25-1V4M-17-4L-14 0M33-4L37 0M25-1V4M17-4L14 0";

/** Closed eyes, a smile and cheeks, 100 wide and centered on the origin. */
export function SleepingFace({ placement, lineColor, cheekColor }: SleepingFaceProps): ReactNode {
  return (
    <G transform={formatTransform(placement)} fill="none" strokeLinecap="round">
      <Path d={buildCirclePath(-39, 17, 11) + buildCirclePath(39, 17, 11)} fill={cheekColor} />
      <Path d={EYES_AND_MOUTH_PATH} stroke={lineColor} strokeWidth={3.6} />
      <Path d={LASHES_PATH} stroke={lineColor} strokeWidth={2.2} />
    </G>
  );
}
