import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors } from "../../../types/artwork";
import { formatTransform, ORIGIN, type Placement } from "../../paths/placement";
import { buildArchPath } from "../../paths/shapes";
import { RoundStroke } from "../RoundStroke";

type RainbowProps = {
  placement: Placement;
  colors: ArtColors;
  /** How far the bands continue straight down from y = 0. */
  legLength: number;
};

const INNER_RADIUS = 100;
const BAND_WIDTH = 9;

/** Three bands from radius 100 to radius 127, arched over the origin. */
export function Rainbow({ placement, colors, legLength }: RainbowProps): ReactNode {
  const buildBandPath = (index: number): string =>
    buildArchPath(ORIGIN, INNER_RADIUS + (index + 0.5) * BAND_WIDTH, legLength);
  return (
    <G transform={formatTransform(placement)}>
      {[colors.foliage.dark, colors.yellow.light, colors.red.light].map((color, index) => (
        <Path
          key={color}
          d={buildBandPath(index)}
          fill="none"
          stroke={color}
          strokeWidth={BAND_WIDTH + 0.4}
        />
      ))}
      <RoundStroke
        d={buildBandPath(1)}
        stroke={colors.white}
        strokeWidth={2.8}
        strokeDasharray="0.1 8"
      />
    </G>
  );
}
