import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ColorRamp } from "../../../types/artwork";
import { formatTransform, type Placement } from "../../paths/placement";
import { RoundStroke } from "../RoundStroke";

type StitchedHeartProps = { placement: Placement; ramp: ColorRamp };

const OUTLINE_PATH =
  "M0 86C-28 58-94 24-94-30C-94-86-26-100 0-50C26-100 94-86 94-30C94 24 28 58 0 86Z";
const LIT_SIDE_PATH =
  "M-14 73C-46 48-94 16-94-30C-94-86-26-100 0-50C14-76 38-85 59-79C102-44 66 26-14 73Z";
const HEM_PATH = "M0 67C-28 44-80 14-80-30C-80-76-22-82 0-24C22-82 80-76 80-30C80 14 28 44 0 67";
const HIGHLIGHT_PATH =
  "M-64-14C-72-38-60-56-43-54C-36-52-38-45-44-43C-54-38-57-28-57-16C-58-10-62-10-64-14Z";

/** A plump heart with a stitched hem, 188 wide and 168 tall, centered on the origin. */
export function StitchedHeart({ placement, ramp }: StitchedHeartProps): ReactNode {
  return (
    <G transform={formatTransform(placement)}>
      <Path d={OUTLINE_PATH} fill={ramp.dark} />
      <Path d={LIT_SIDE_PATH} fill={ramp.base} />
      <RoundStroke d={HEM_PATH} stroke={ramp.pale} strokeWidth={3.2} strokeDasharray="7 8" />
      <Path d={HIGHLIGHT_PATH} fill={ramp.light} />
    </G>
  );
}
