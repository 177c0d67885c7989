import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import { SupperSetting } from "./SupperSetting";
import type { BackdropProps } from "../../../types/artwork";
import { createWhiteRamp } from "../../derivedRamps";
import { Blossoms } from "../../motifs/botanical/Blossoms";
import { Leaves } from "../../motifs/botanical/Leaves";
import { Rose } from "../../motifs/botanical/Rose";
import { Sprigs } from "../../motifs/botanical/Sprigs";
import { StringLights } from "../../motifs/party/StringLights";
import { RoundStroke } from "../../motifs/RoundStroke";
import {
  buildCurvePath,
  createAlternatingPlacements,
  type CubicCurve,
  getCurvePlacement
} from "../../paths/cubicCurve";
import { getContentRects, getTextEdges } from "../../paths/layoutBounds";
import { createLinearPlacements, formatTransform } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { scatterPlacements } from "../../paths/scatter";
import { SPARKLE_PATH } from "../../paths/shapes";

/** Above this depth a second, distant wire fits over the long one. */
const MIN_DOUBLE_WIRE_DEPTH = 80;

const SHRUB_PLACEMENTS = [
  { x: 40, y: -60, scale: 1.6, rotation: 8 },
  { x: 110, y: -60, scale: 1.35, rotation: 14 },
  { x: 200, y: -60, scale: 1.15, rotation: 20 },
  { x: 300, y: -60, scale: 0.95, rotation: 16 }
];

/** A climbing rose and distant shrubs along the left edge, clear of x = 125 beside the text. */
function GardenEdge({
  colors,
  layout,
  climbRatio
}: BackdropProps & { climbRatio: number }): ReactNode {
  const { foliage, petal } = colors;
  const { height } = layout;
  const stem: CubicCurve = [
    { x: 30, y: height },
    { x: 78, y: 0.66 * height },
    { x: -24, y: 0.5 * height },
    { x: 56, y: (1 - climbRatio) * height }
  ];
  const count = Math.round(height / 56);
  const leaves = createAlternatingPlacements(stem, {
    count,
    range: [0.02, 1],
    scales: [1, 0.66],
    angle: 44
  });
  const distantSprigs = createLinearPlacements(
    6,
    { x: -14, y: 0.26 * height, rotation: 20, scale: 1.05 },
    { x: 0, y: 0.12 * height }
  );
  const blossoms = [0.36, 0.4, 0.62, 0.66, 0.9].map((parameter, index) => {
    const { x, y } = getCurvePlacement(stem, parameter);
    return { x: x + (index % 2 === 0 ? 20 : -8), y, scale: 0.2, rotation: 25 * index };
  });
  const distantRamp = { ...foliage, base: foliage.faint, dark: foliage.faint };
  return (
    <>
      <Sprigs
        placements={[
          ...distantSprigs,
          ...SHRUB_PLACEMENTS.map((shrub) => ({ ...shrub, y: height + shrub.y }))
        ]}
        ramp={distantRamp}
      />
      <RoundStroke d={buildCurvePath(stem)} stroke={foliage.dark} strokeWidth={5} />
      <Leaves
        placements={leaves}
        ramp={colors.isDark ? { ...foliage, base: foliage.dark, dark: foliage.deep } : foliage}
      />
      <Blossoms placements={blossoms} ramp={createWhiteRamp(colors)} colors={colors} />
      {[0.26, 0.51, 0.78].map((parameter) => (
        <Rose
          key={parameter}
          placement={{
            ...getCurvePlacement(stem, parameter),
            rotation: 30,
            scale: 0.52 - 0.2 * parameter
          }}
          ramp={petal}
        />
      ))}
    </>
  );
}

/** With a photo, `GardenSupperPhotoOverlay` draws the table. */
export function GardenSupperBackdrop({ colors, layout }: BackdropProps): ReactNode {
  const lowestWireY = getTextEdges(layout).top - 92;
  const stars = scatterPlacements({
    area: { x: 0, y: 0, width: layout.width, height: layout.height - 220 },
    spacing: 105,
    seed: 4,
    excludedRects: getContentRects(layout, 12)
  }).map(({ x, y, scale = 1 }) => ({ x, y, scale: 0.62 * scale }));
  const longWire: CubicCurve = [
    { x: -10, y: 0.55 * lowestWireY },
    { x: 200, y: 1.3 * lowestWireY },
    { x: 420, y: 1.1 * lowestWireY },
    { x: 610, y: -4 }
  ];
  const shortWire: CubicCurve = [
    { x: 610, y: -4 },
    { x: 730, y: 0.75 * lowestWireY },
    { x: 870, y: 1.1 * lowestWireY },
    { x: 1010, y: 0.95 * lowestWireY }
  ];
  const distantWire: CubicCurve = [
    { x: 20, y: -6 },
    { x: 160, y: 0.4 * lowestWireY },
    { x: 310, y: 0.4 * lowestWireY },
    { x: 450, y: -6 }
  ];
  return (
    <>
      <Path d={repeatPath(SPARKLE_PATH, stars)} fill={colors.gold.light} />
      <GardenEdge colors={colors} layout={layout} climbRatio={0.78} />
      <G transform={formatTransform({ x: layout.width, y: 0, isMirrored: true })}>
        <GardenEdge colors={colors} layout={layout} climbRatio={0.72} />
      </G>
      {lowestWireY > MIN_DOUBLE_WIRE_DEPTH && (
        <StringLights curve={distantWire} bulbCount={5} bulbScale={0.62} colors={colors} />
      )}
      <StringLights curve={longWire} bulbCount={7} bulbScale={1} colors={colors} />
      <StringLights curve={shortWire} bulbCount={5} bulbScale={1} colors={colors} />
      {!layout.photoSlot && <SupperSetting colors={colors} layout={layout} />}
    </>
  );
}
