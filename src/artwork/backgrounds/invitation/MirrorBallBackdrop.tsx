import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { BackdropProps } from "../../../types/artwork";
import { CurlingRibbon } from "../../motifs/party/CurlingRibbon";
import { MirrorBall } from "../../motifs/party/MirrorBall";
import { SPHERE_RADIUS } from "../../motifs/party/sphereTiles";
import { Glints } from "../../motifs/sky/Glints";
import { LightBeams } from "../../motifs/sky/LightBeams";
import { getContentRects, getTextEdges } from "../../paths/layoutBounds";
import { formatTransform } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { scatterPlacements } from "../../paths/scatter";
import { SPARKLE_PATH } from "../../paths/shapes";

const STREAMER_WIDTH = 20;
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
      <LightBeams center={largeBall} beamCount={20} color={colors.backgroundTint} />
      <LightSpecks colors={colors} layout={layout} />
      <CurlingRibbon
        placement={{ x: 972, y: 200, scale: 1.4 }}
        ramp={accent}
        width={STREAMER_WIDTH}
        length={0.6 * layout.height - 140}
      />
      <CurlingRibbon
        placement={{ x: 914, y: 220, scale: 0.95 }}
        ramp={primary}
        width={STREAMER_WIDTH}
        length={0.66 * layout.height - 200}
      />
      <CurlingRibbon
        placement={{ x: 32, y: -150, scale: 1.2 }}
        ramp={secondary}
        width={STREAMER_WIDTH}
        length={0.7 * artHeight + 90}
      />
      {!hasPhoto && (
        <CurlingRibbon
          placement={{ x: 105, y: -170, scale: 1.35 }}
          ramp={accent}
          width={STREAMER_WIDTH}
          length={0.4 * artHeight + 90}
        />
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
