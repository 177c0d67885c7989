import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import { Blossoms } from "./Blossoms";
import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { formatTransform, type Placement } from "../../paths/placement";
import { buildStalksPath } from "../../paths/shapes";

type BlossomSprayProps = { placement: Placement; ramp: ColorRamp; colors: ArtColors };

const BLOSSOMS: Placement[] = [
  { x: -34, y: -44, scale: 0.23, rotation: 10 },
  { x: 16, y: -52, scale: 0.26, rotation: 40 },
  { x: -16, y: -92, scale: 0.21, rotation: 65 },
  { x: 54, y: -26, scale: 0.18 },
  { x: 28, y: -106, scale: 0.15, rotation: 25 }
];

/** Five blossoms on thin stalks, 130 wide and 120 tall. The origin is where the stalks meet. */
export function BlossomSpray({ placement, ramp, colors }: BlossomSprayProps): ReactNode {
  const stalksPath = buildStalksPath(BLOSSOMS);
  return (
    <G transform={formatTransform(placement)}>
      <Path d={stalksPath} fill="none" stroke={colors.foliage.dark} strokeWidth={2.8} />
      <Blossoms placements={BLOSSOMS} ramp={ramp} colors={colors} />
    </G>
  );
}
