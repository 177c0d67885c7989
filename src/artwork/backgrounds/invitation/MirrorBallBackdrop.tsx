import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { BackdropProps } from "../../../types/artwork";
import { Glints } from "../../motifs/party/Glints";
import { MirrorBall } from "../../motifs/party/MirrorBall";
import { SPHERE_RADIUS } from "../../motifs/party/sphereTiles";
import { SpiralStreamer } from "../../motifs/party/SpiralStreamer";
import { createRadialPlacements, formatTransform, repeatPath } from "../../paths/placement";
import { getContentRects, scatterPlacements } from "../../paths/scatter";
import { SPARKLE_PATH } from "../../paths/shapes";
import { getTextEdges } from "../../paths/textArea";

const BEAM_PATH = "M0 0L-125 1800H125Z";
const SPECK_PATH = "M-6-5L5-6L6 5L-5 6Z";

/** Relative to the large ball. */
const GLINT_PLACEMENTS = [
  { x: -86, y: 48, scale: 0.5 },
  { x: 30, y: -8, scale: 0.44 },
  { x: -8, y: 68, scale: 0.28 },
  { x: 52, y: -46, scale: 0.2 }
];

function LightSpecks({ colors, layout }: BackdropProps): ReactNode {
  const layers = [
    { pathData: SPECK_PATH, color: colors.secondary.faint, spacing: 78 },
    { pathData: SPECK_PATH, color: colors.secondary.light, spacing: 150 },
    { pathData: SPECK_PATH, color: colors.accent.base, spacing: 160 },
    { pathData: SPARKLE_PATH, color: colors.primary.base, spacing: 120 }
  ];
  const area = { x: 0, y: 0, width: layout.width, height: layout.height };
  const excludedRects = getContentRects(layout, 16);
  return layers.map(({ pathData, color, spacing }, index) => (
    <Path
      key={index}
      d={repeatPath(pathData, scatterPlacements({ area, spacing, seed: index + 1, excludedRects }))}
      fill={color}
    />
  ));
}

export function MirrorBallBackdrop({ colors, layout }: BackdropProps): ReactNode {
  const { primary, accent, secondary } = colors;
  const artHeight = getTextEdges(layout).top;
  const hasPhoto = layout.photoSlot !== null;
  const radius = hasPhoto ? 260 : Math.min(0.62 * artHeight, 355);
  const largeBall = {
    x: layout.width - (hasPhoto ? 0.52 : 0.7) * radius,
    y: hasPhoto ? 0.28 * artHeight : artHeight - radius - 10,
    scale: radius / SPHERE_RADIUS
  };
  const mediumBall = hasPhoto
    ? { x: 670, y: 0.84 * artHeight, scale: artHeight / 900 }
    : { x: 190, y: 0.69 * artHeight, scale: artHeight / 510 };
  const smallBall = hasPhoto
    ? { x: 120, y: 0.13 * artHeight, scale: artHeight / 1400 }
    : { x: largeBall.x - radius - 84, y: 0.2 * artHeight, scale: 0.58 };

  return (
    <>
      <Path
        d={repeatPath(BEAM_PATH, createRadialPlacements(20, 4))}
        transform={formatTransform({ x: largeBall.x, y: largeBall.y })}
        fill={colors.backgroundTint}
      />
      <LightSpecks colors={colors} layout={layout} />
      <SpiralStreamer
        placement={{ x: 975, y: 300 }}
        ramp={accent}
        length={0.84 * layout.height - 300}
      />
      <SpiralStreamer
        placement={{ x: 907, y: 300, scale: 0.68 }}
        ramp={primary}
        length={0.92 * layout.height - 400}
      />
      <SpiralStreamer
        placement={{ x: 30, y: -40, scale: 0.85 }}
        ramp={secondary}
        length={artHeight}
      />
      {!hasPhoto && (
        <SpiralStreamer placement={{ x: 105, y: -50 }} ramp={accent} length={0.55 * artHeight} />
      )}
      <Path
        d={[mediumBall, smallBall].map(({ x, y }) => `M${x} 0V${y}`).join("")}
        stroke={colors.gold.base}
        strokeWidth={3}
      />
      <MirrorBall
        placement={smallBall}
        ramp={accent}
        reflectionRamp={primary}
        colors={colors}
        rowCount={9}
      />
      <MirrorBall
        placement={mediumBall}
        ramp={primary}
        reflectionRamp={accent}
        colors={colors}
        rowCount={12}
      />
      <MirrorBall
        placement={{ ...largeBall, rotation: 10 }}
        ramp={secondary}
        reflectionRamp={accent}
        colors={colors}
        rowCount={22}
      />
      <G transform={formatTransform(largeBall)}>
        <Glints placements={GLINT_PLACEMENTS} color={colors.white} />
      </G>
      <G transform={formatTransform(mediumBall)}>
        <Glints placements={[{ x: 56, y: -50, scale: 0.8 }]} color={colors.white} />
      </G>
    </>
  );
}
