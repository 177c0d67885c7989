import type { ReactNode } from "react";
import { Circle, G, Path } from "react-native-svg";

import { getSphereTiles, SPHERE_RADIUS, type SphereTile } from "./sphereTiles";
import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import { formatTransform, type Placement } from "../../paths/placement";
import { createRandomGenerator } from "../../paths/scatter";

type MirrorBallProps = {
  placement: Placement;
  ramp: ColorRamp;
  /** The colored light that the lower right side reflects. */
  reflectionRamp: ColorRamp;
  colors: ArtColors;
  /** Rows of tiles from pole to pole. */
  rowCount: number;
};

/** Each list runs from the center of its light spot outward. */
type TileTones = { highlight: string[]; reflection: string[]; shadow: string };

const CAP_PATH = "M-11-97V-105Q-11-108-8-108H-3V-114H3V-108H8Q11-108 11-105V-97Z";
const HIGHLIGHT_CENTER = { x: -38, y: -18 };
const REFLECTION_CENTER = { x: 62, y: 62 };
const HIGHLIGHT_BAND_WIDTH = 20;
const REFLECTION_BAND_WIDTH = 14;
/** The range of the random offset that mixes the tiles of adjacent bands. */
const DISTANCE_JITTER = 76;

function mergeTilesByColor(tiles: readonly SphereTile[], tones: TileTones): [string, string][] {
  const getRandomNumber = createRandomGenerator(tiles.length);
  const pathDataByColor = new Map<string, string>();
  for (const { center, pathData } of tiles) {
    const getBandIndex = (spot: typeof center, bandWidth: number): number => {
      const distance = Math.hypot(center.x - spot.x, center.y - spot.y);
      return Math.floor(
        Math.abs(distance + DISTANCE_JITTER * (getRandomNumber() - 0.5)) / bandWidth
      );
    };
    const color =
      tones.reflection[getBandIndex(REFLECTION_CENTER, REFLECTION_BAND_WIDTH)] ??
      tones.highlight[getBandIndex(HIGHLIGHT_CENTER, HIGHLIGHT_BAND_WIDTH)] ??
      tones.shadow;
    pathDataByColor.set(color, (pathDataByColor.get(color) ?? "") + pathData);
  }
  return [...pathDataByColor];
}

/** A mirror ball of radius 100, centered on the origin. Its cord attaches at (0, -114). */
export function MirrorBall({
  placement,
  ramp,
  reflectionRamp,
  colors,
  rowCount
}: MirrorBallProps): ReactNode {
  const tileGroups = mergeTilesByColor(getSphereTiles(rowCount), {
    highlight: [colors.white, ramp.pale, ramp.light, ramp.base, ramp.dark],
    reflection: [reflectionRamp.pale, reflectionRamp.light, reflectionRamp.base],
    shadow: ramp.deep
  });
  return (
    <G transform={formatTransform(placement)}>
      <Path d={CAP_PATH} fill={colors.gold.base} />
      <Circle
        r={SPHERE_RADIUS}
        fill={mixColors(ramp.deep, colors.black, colors.isDark ? 0.45 : 0.2)}
      />
      {tileGroups.map(([color, pathData]) => (
        <Path key={color} d={pathData} fill={color} />
      ))}
    </G>
  );
}
