import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { formatTransform, type Placement } from "../../paths/placement";
import { buildSymmetricPath } from "../../paths/repeatPath";
import { RoundStroke } from "../RoundStroke";

type ScallopedRoofProps = {
  placement: Placement;
  /** Each scallop extends a slope by 16 across and 14 down. */
  scallopCount: number;
  ramp: ColorRamp;
  colors: ArtColors;
};

/** Rise ÷ run. */
export const ROOF_SLOPE = 14 / 16;

/** The edge of a pitched roof with scalloped trim. The ridge is at the origin. */
export function ScallopedRoof({
  placement,
  scallopCount,
  ramp,
  colors
}: ScallopedRoofProps): ReactNode {
  const slopesPath = buildSymmetricPath(`M0 0L${16 * scallopCount} ${14 * scallopCount}`);
  const scallopsPath = `M0 0v9${"c-9 11 7 25 16 14".repeat(scallopCount - 1)}v-9Z`;
  return (
    <G transform={formatTransform(placement)}>
      <Path d={buildSymmetricPath(scallopsPath)} fill={colors.white} />
      <RoundStroke d={slopesPath} stroke={ramp.deep} strokeWidth={15} />
      <RoundStroke d={slopesPath} transform="translate(0 -6)" stroke={ramp.base} strokeWidth={6} />
    </G>
  );
}
