import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { ArtColors, ColorRamp } from "../../../types/artwork";
import type { Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";

type DecoFansProps = {
  placements: readonly Placement[];
  /** Each blade spans 18°: 5 make a quarter circle and 10 a semicircle. */
  bladeCount: number;
  ramp: ColorRamp;
  colors: ArtColors;
};

const BLADE_ANGLE = 18;
const BLADE_PATH = "M0 0L-13.9-88L0-100L13.9-88Z";
const BLADE_SHADE_PATH = "M0 0V-100L13.9-88Z";
const HUB_SECTOR_PATH = "M0 0L-3.8-24Q0-24.6 3.8-24Z";
const BAND_PATH = "M-5.7-36Q0-37 5.7-36";

/** Gilded, pleated fans of radius 100, each opening upward from its placement. */
export function DecoFans({ placements, bladeCount, ramp, colors }: DecoFansProps): ReactNode {
  const blades = Array.from({ length: bladeCount }, (_, index) => ({
    x: 0,
    y: 0,
    rotation: BLADE_ANGLE * (index - (bladeCount - 1) / 2)
  }));
  const buildFansPath = (pathData: string): string =>
    repeatPath(repeatPath(pathData, blades), placements);
  const bladesPath = buildFansPath(BLADE_PATH);
  return (
    <>
      <Path d={bladesPath} fill={ramp.base} />
      <Path d={buildFansPath(BLADE_SHADE_PATH)} fill={ramp.dark} />
      <Path
        d={bladesPath + buildFansPath(BAND_PATH)}
        fill="none"
        stroke={colors.amber.base}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      <Path d={buildFansPath(HUB_SECTOR_PATH)} fill={colors.amber.base} />
    </>
  );
}
