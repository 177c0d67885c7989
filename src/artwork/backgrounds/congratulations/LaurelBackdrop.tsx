import type { ReactNode } from "react";
import { Ellipse, G, Path } from "react-native-svg";

import {
  createCenteredRect,
  getBoundingRect,
  getRectCenter
} from "../../../services/geometry/rects";
import type { BackdropProps } from "../../../types/artwork";
import type { Point, Rect } from "../../../types/geometry";
import type { ResolvedLayout } from "../../../types/scene";
import { LaurelWreath } from "../../motifs/botanical/LaurelWreath";
import { Flourish } from "../../motifs/ornaments/Flourish";
import { LaurelRule } from "../../motifs/ornaments/LaurelRule";
import { FacetedStars } from "../../motifs/sky/FacetedStars";
import { StarField } from "../../motifs/sky/StarField";
import { getContentRects, getTextEdges } from "../../paths/layoutBounds";
import { formatTransform, type Placement } from "../../paths/placement";
import { buildRadialPath } from "../../paths/repeatPath";

/** The radii apply before `scale`. */
type WreathGeometry = { center: Point; scale: number; radiusX: number; radiusY: number };

/** The widths that the wreath encloses at scale 1. */
const PHOTO_WIDTH = 570;
const HEADING_WIDTH = 615;

const LEAF_OUTSET = 95;

const RAY_PAIR_PATH = "M0 0L-9-460L0-900L9-460ZM0 0L31-440L57-660L45-438Z";

const HEADING_STARS: readonly Placement[] = [
  { x: -62, y: -152, scale: 0.3, rotation: -14 },
  { x: 0, y: -166, scale: 0.46 },
  { x: 62, y: -152, scale: 0.3, rotation: 14 }
];

/** Fits the wreath around the photo or, without one, around the heading. */
function getWreathGeometry({
  photoSlot,
  textSlots,
  width,
  height
}: ResolvedLayout): WreathGeometry {
  if (photoSlot) {
    const { rect } = photoSlot;
    return {
      center: getRectCenter(rect),
      scale: rect.width / PHOTO_WIDTH,
      radiusX: 345,
      radiusY: 345
    };
  }
  const headingRect = getBoundingRect(
    textSlots.filter(({ fields }) => fields.includes("heading")).map(({ rect }) => rect)
  );
  return {
    center: getRectCenter(headingRect),
    scale: headingRect.width / HEADING_WIDTH,
    radiusX: 385,
    radiusY: height > width ? 330 : 305
  };
}

/** Approximates the wreath's outline with a wide and a tall rectangle. */
function getWreathRects({ center, scale, radiusX, radiusY }: WreathGeometry): Rect[] {
  const width = 2 * (radiusX + LEAF_OUTSET) * scale;
  const height = 2 * (radiusY + LEAF_OUTSET) * scale;
  return [
    createCenteredRect(center, { width, height: 0.62 * height }),
    createCenteredRect(center, { width: 0.68 * width, height })
  ];
}

function getEdgeStars({ width, height }: ResolvedLayout): Placement[] {
  return [
    { x: 72, y: 76, scale: 0.5, rotation: -14 },
    { x: width - 76, y: 68, scale: 0.42, rotation: 16 },
    { x: 44, y: 0.6 * height, scale: 0.38, rotation: 10 },
    { x: width - 46, y: 0.58 * height, scale: 0.46, rotation: -10 },
    { x: 52, y: height - 54, scale: 0.48, rotation: 18 },
    { x: width - 54, y: height - 52, scale: 0.4, rotation: -20 }
  ];
}

export function LaurelBackdrop({ colors, layout }: BackdropProps): ReactNode {
  const geometry = getWreathGeometry(layout);
  const { center, scale, radiusX, radiusY } = geometry;
  const placement = { ...center, scale };
  const edgeStars = getEdgeStars(layout);
  const rulePlacement = { x: center.x, y: getTextEdges(layout).bottom + 36, scale: 0.8 };
  const excludedRects = [
    createCenteredRect(rulePlacement, { width: 410, height: 100 }),
    ...getWreathRects(geometry),
    ...getContentRects(layout, 15),
    ...edgeStars.map((star) => createCenteredRect(star, { width: 84, height: 84 }))
  ];
  return (
    <>
      <Path
        d={buildRadialPath(RAY_PAIR_PATH, 36)}
        transform={formatTransform(center)}
        fill={colors.backgroundTint}
      />
      <StarField
        area={{ x: 0, y: 0, width: layout.width, height: layout.height }}
        excludedRects={excludedRects}
        dotColor={colors.foliage.light}
        sparkleColor={colors.gold.base}
      />
      <FacetedStars placements={edgeStars} ramp={colors.gold} />
      <LaurelRule placement={rulePlacement} ramp={colors.gold} />
      {!layout.photoSlot && (
        <G transform={formatTransform(placement)}>
          <Ellipse rx={radiusX} ry={radiusY} fill={colors.backgroundTint} />
          <FacetedStars placements={HEADING_STARS} ramp={colors.gold} />
          <Flourish placement={{ x: 0, y: 146 }} color={colors.gold.base} />
        </G>
      )}
      <LaurelWreath placement={placement} radiusX={radiusX} radiusY={radiusY} colors={colors} />
    </>
  );
}
