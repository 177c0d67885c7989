import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import { formatTransform, type Placement } from "../../paths/placement";
import { RoundStroke } from "../RoundStroke";

type WineGlassProps = { placement: Placement; ramp: ColorRamp; colors: ArtColors };

const BOWL_PATH =
  "M-26-150H26C32-132 38-116 36-100C34-78 18-66 0-66C-18-66-34-78-36-100C-38-116-32-132-26-150Z";
const STEM_PATH =
  "M-9-67H9Q3-62 2.5-52V-14C4-6 28-6 28 0Q0 6-28 0C-28-6-4-6-2.5-14V-52Q-3-62-9-67Z";
const WINE_PATH = "M-32-112H32C35-86 18-71 0-71C-18-71-35-86-32-112Z";
const SURFACE_PATH = "M-32-112Q0-122 32-112Q0-103-32-112Z";

/** A wine glass filled with `ramp`, 74 wide and 150 tall, standing on the origin. */
export function WineGlass({ placement, ramp, colors }: WineGlassProps): ReactNode {
  const glassColor = mixColors(colors.background, colors.line, colors.isDark ? 0.62 : 0.4);
  return (
    <G transform={formatTransform(placement)}>
      <Path
        d={BOWL_PATH}
        fill={colors.white}
        fillOpacity={0.2}
        stroke={glassColor}
        strokeWidth={2}
      />
      <Path d={STEM_PATH} fill={glassColor} />
      <Path d={WINE_PATH} fill={ramp.dark} />
      <Path d={SURFACE_PATH} fill={ramp.light} />
      <RoundStroke
        d="M-20-138Q-24-128-25-122M-24-99Q-22-88-15-83"
        stroke={colors.white}
        strokeWidth={3.5}
      />
    </G>
  );
}
