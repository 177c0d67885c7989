import type { ReactNode } from "react";
import { Circle, G, Path } from "react-native-svg";

import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { formatTransform, type Placement } from "../../paths/placement";
import { buildRadialPath } from "../../paths/repeatPath";
import { buildCirclePath } from "../../paths/shapes";

type DottedPlateProps = { placement: Placement; ramp: ColorRamp; colors: ArtColors };

/** A plate seen from above, of radius 100 and centered on the origin. Its well has radius 84. */
export function DottedPlate({ placement, ramp, colors }: DottedPlateProps): ReactNode {
  return (
    <G transform={formatTransform(placement)}>
      <Circle cx={2} cy={4} r={100} fill={colors.black} fillOpacity={0.16} />
      <Circle r={100} fill={ramp.base} />
      <Circle r={82} fill={colors.white} stroke={ramp.pale} strokeWidth={4} />
      <Path d={buildRadialPath(buildCirclePath(0, -92, 2.6), 36)} fill={colors.white} />
    </G>
  );
}
