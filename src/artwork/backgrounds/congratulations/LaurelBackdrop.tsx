import type { ReactNode } from "react";
import { Ellipse, G, Path } from "react-native-svg";

import { getWreathGeometry } from "./laurelGeometry";
import type { BackdropProps } from "../../../types/artwork";
import { getPanelColor } from "../../derivedRamps";
import { LaurelWreath } from "../../motifs/botanical/LaurelWreath";
import { Sprigs } from "../../motifs/botanical/Sprigs";
import { Flourish } from "../../motifs/ornaments/Flourish";
import { LaurelRule } from "../../motifs/ornaments/LaurelRule";
import { PatternedShape } from "../../motifs/PatternedShape";
import { RoundStroke } from "../../motifs/RoundStroke";
import { formatTransform } from "../../paths/placement";
import { buildRadialPath } from "../../paths/repeatPath";

const BANNER_SAG = 75;
const RAY_COUNT = 60;
const LONG_RAY_PATH = "M0-380L-2.6-500L0-720L2.6-500Z";
const SHORT_RAY_PATH = "M0-380L-1.6-470L0-560L1.6-470ZM0-572l-4 8 4 8 4-8Z";

const CORNER_SPRIGS = [
  { x: 30, y: 20, scale: 2.3, rotation: 4 },
  { x: 40, y: 10, scale: 1.6, rotation: 62 }
];

/** Tinted sprigs in both bottom corners, which may lie under the text. */
function CornerSprigs({ colors, layout }: BackdropProps): ReactNode {
  const ramp = { ...colors.foliage, base: colors.backgroundTint, dark: colors.backgroundTint };
  return [0, layout.width].map((x) => (
    <G key={x} transform={formatTransform({ x, y: layout.height, isMirrored: x > 0 })}>
      <Sprigs placements={CORNER_SPRIGS} ramp={ramp} />
    </G>
  ));
}

/** A wreath on a radiant banner. With a photo, the overlay draws the wreath. */
export function LaurelBackdrop({ colors, layout }: BackdropProps): ReactNode {
  const { amber } = colors;
  const { width } = layout;
  const { center, scale, radiusX, radiusY } = getWreathGeometry(layout);
  const placement = { ...center, scale };
  const bannerSideY = Math.round(center.y + radiusY * scale) - BANNER_SAG - 22;
  const buildBannerEdgePath = (offset: number): string =>
    `M0 ${bannerSideY + offset}q${width / 2} ${2 * BANNER_SAG} ${width} 0`;

  return (
    <>
      <CornerSprigs colors={colors} layout={layout} />
      <PatternedShape
        pathData={`${buildBannerEdgePath(0)}V0H0Z`}
        fill={getPanelColor(colors, colors.primary)}
      >
        <G transform={formatTransform(placement)} fill={amber.base}>
          <Path d={buildRadialPath(LONG_RAY_PATH, RAY_COUNT)} fillOpacity={0.5} />
          <Path d={buildRadialPath(SHORT_RAY_PATH, RAY_COUNT, 180 / RAY_COUNT)} fillOpacity={0.8} />
        </G>
      </PatternedShape>
      <RoundStroke d={buildBannerEdgePath(0)} stroke={amber.base} strokeWidth={6} />
      <RoundStroke
        d={buildBannerEdgePath(17)}
        stroke={amber.base}
        strokeWidth={6}
        strokeDasharray="0.1 16"
      />
      <G transform={formatTransform(placement)}>
        <Ellipse rx={radiusX} ry={radiusY} fill={colors.background} />
        {!layout.photoSlot && (
          <>
            <LaurelRule placement={{ x: 0, y: -150, scale: 0.62 }} ramp={amber} />
            <Flourish placement={{ x: 0, y: 146 }} color={amber.base} />
          </>
        )}
      </G>
      {!layout.photoSlot && (
        <LaurelWreath placement={placement} radiusX={radiusX} radiusY={radiusY} colors={colors} />
      )}
    </>
  );
}
