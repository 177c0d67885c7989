import type { ReactNode } from "react";
import { G, Path, Rect } from "react-native-svg";

import { CARD_WIDTH } from "../../../services/layout/cardDimensions";
import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { createLinearPlacements, formatTransform } from "../../paths/placement";
import { buildRadialPath, repeatPath } from "../../paths/repeatPath";
import { buildCirclePath } from "../../paths/shapes";
import { RoundStroke } from "../RoundStroke";

type WallTilesProps = { bottom: number; ramp: ColorRamp; colors: ArtColors };

const TILE_SIZE = 100;
const ROW_CENTERS = [-150, -50];
const WALL_HEIGHT = ROW_CENTERS.length * TILE_SIZE;
const MOLDING_HEIGHT = 16;
const JOINTS_PATH = "M-50-50H50V50";
const PETAL_PATH = "M0-9Q-15-24 0-40Q15-24 0-9Z";
const CORNER_PATH = "M50-50V-28Q28-28 28-50ZM10-10Q12-24 24-24Q24-12 10-10Z";

/** Two rows of painted tiles under a molding. They span the card and rise 216 from `bottom`. */
export function WallTiles({ bottom, ramp, colors }: WallTilesProps): ReactNode {
  const tiles = ROW_CENTERS.flatMap((y) =>
    createLinearPlacements(CARD_WIDTH / TILE_SIZE, { x: TILE_SIZE / 2, y }, { x: TILE_SIZE, y: 0 })
  );
  const glazeColor = colors.isDark ? ramp.deep : ramp.light;
  const paintColor = colors.isDark ? ramp.base : colors.white;
  return (
    <G transform={formatTransform({ x: 0, y: bottom })}>
      <Rect y={-WALL_HEIGHT} width={CARD_WIDTH} height={WALL_HEIGHT} fill={glazeColor} />
      <Path d={repeatPath(buildRadialPath(PETAL_PATH, 4), tiles)} fill={paintColor} />
      <Path d={repeatPath(buildRadialPath(CORNER_PATH, 4), tiles)} fill={ramp.dark} />
      <Path d={repeatPath(buildCirclePath(0, 0, 6), tiles)} fill={colors.amber.light} />
      <RoundStroke d={repeatPath(JOINTS_PATH, tiles)} stroke={paintColor} strokeWidth={2.5} />
      <Rect
        y={-WALL_HEIGHT - MOLDING_HEIGHT}
        width={CARD_WIDTH}
        height={MOLDING_HEIGHT}
        fill={ramp.dark}
      />
    </G>
  );
}
