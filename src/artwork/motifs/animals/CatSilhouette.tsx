import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import { formatTransform, type Placement } from "../../paths/placement";
import { RoundStroke } from "../RoundStroke";

type CatSilhouetteProps = { placement: Placement; color: string; collarColor: string };

const BODY_PATH =
  "M-11 0C-18-10-12-22-4-28Q-10-32-8-39L-8-48L-1-43Q2-44 5-43L12-48V-39Q14-32 8-28C13-20 12-8 10 0Z";
const TAIL_PATH = "M-10-3C-28-2-20-20-24-26Q-27-30-31-27";
const COLLAR_PATH = "M-4-27Q2-24 8-27";

/** A sitting cat seen from behind, 48 tall, with the center of its base at the origin. */
export function CatSilhouette({ placement, color, collarColor }: CatSilhouetteProps): ReactNode {
  return (
    <G transform={formatTransform(placement)}>
      <Path d={BODY_PATH} fill={color} />
      <RoundStroke d={TAIL_PATH} stroke={color} strokeWidth={4.5} />
      <RoundStroke d={COLLAR_PATH} stroke={collarColor} strokeWidth={2.5} />
    </G>
  );
}
