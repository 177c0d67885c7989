import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ColorRamp } from "../../../types/artwork";
import { createLinearPlacements, formatTransform, type Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";

type WashiTapeProps = { placement: Placement; ramp: ColorRamp };

const TAPE_PATH = "M-80-23H80l-5 6 6 6-6 5 5 6-6 6 6 6-5 5 4 6H-79l5-6-6-5 5-6-6-6 6-6-6-6 6-5Z";
const STRIPE_PATH = "M6-23H15L-6 23H-15Z";

/** A translucent strip of striped tape with torn ends, 162 by 46, centered on the origin. */
export function WashiTape({ placement, ramp }: WashiTapeProps): ReactNode {
  const stripes = createLinearPlacements(7, { x: -57, y: 0 }, { x: 19, y: 0 });
  return (
    <G transform={formatTransform(placement)}>
      <Path d={TAPE_PATH} fill={ramp.base} fillOpacity={0.92} />
      <Path d={repeatPath(STRIPE_PATH, stripes)} fill={ramp.pale} fillOpacity={0.7} />
    </G>
  );
}
