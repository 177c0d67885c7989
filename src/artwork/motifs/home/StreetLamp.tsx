import type { ReactNode } from "react";
import { Circle, G, Path } from "react-native-svg";

import type { ArtColors } from "../../../types/artwork";
import { formatTransform, type Placement } from "../../paths/placement";
import { RoundStroke } from "../RoundStroke";

type StreetLampProps = { placement: Placement; colors: ArtColors };

const POST_PATH =
  "M-11 0V-6L-6-10V-32L-3-38V-118H-7V-122H-3L-9-132H9L3-122H7V-118H3V-38L6-32V-10L11-6V0Z";
const HOOD_PATH = "M-19-160Q-6-166-3-175L0-184L3-175Q6-166 19-160Z";
const GLASS_PATH = "M-8-132L-14-160H14L8-132Z";

/** A lit lantern on a post, 184 tall, standing centered on the origin. */
export function StreetLamp({ placement, colors }: StreetLampProps): ReactNode {
  return (
    <G transform={formatTransform(placement)}>
      <Circle cy={-148} r={30} fill={colors.amber.pale} fillOpacity={0.75} />
      <Path d={GLASS_PATH} fill={colors.amber.base} />
      <RoundStroke d={`${GLASS_PATH}M0-132V-160`} stroke={colors.black} strokeWidth={2.2} />
      <Path d={POST_PATH + HOOD_PATH} fill={colors.black} />
    </G>
  );
}
