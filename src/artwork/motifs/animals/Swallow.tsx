import type { ReactNode } from "react";
import { Circle, G, Path } from "react-native-svg";

import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { formatTransform, type Placement } from "../../paths/placement";
import { RoundStroke } from "../RoundStroke";

type SwallowProps = { placement: Placement; ramp: ColorRamp; colors: ArtColors };

const FAR_WING_PATH = "M2-4C-2-22 4-42 18-56C18-40 28-26 22-6Z";
const BEAK_PATH = "M46-10L59-5L46-1Z";
const BODY_PATH =
  "M48-6C46 12 26 24 2 23C-10 22-18 21-24 20L-54 36L-39 17L-64 10C-40 10-22 8-10 2C-26-10-38-30-40-54C-22-38 10-36 18-11C26-22 46-22 48-6Z";
const BREAST_PATH = "M47-1C42 14 24 24 2 23C-6 23-12 22-18 21C4 18 16 12 24 4C30-2 40-3 47-1Z";
const FEATHERS_PATH = "M6-8Q-14-20-27-38M0-3Q-12-9-20-19M10-15Q2-25-10-30";

/** A swallow in flight toward the right, 125 wide and 95 tall, with its body on the origin. */
export function Swallow({ placement, ramp, colors }: SwallowProps): ReactNode {
  return (
    <G transform={formatTransform(placement)}>
      <Path d={FAR_WING_PATH} fill={ramp.dark} />
      <Path d={BEAK_PATH} fill={colors.gold.dark} />
      <Path d={BODY_PATH} fill={ramp.base} />
      <Path d={BREAST_PATH} fill={ramp.pale} />
      <RoundStroke d={FEATHERS_PATH} stroke={ramp.light} strokeWidth={2} />
      <Circle cx={38} cy={-9} r={2.4} fill={colors.black} />
    </G>
  );
}
