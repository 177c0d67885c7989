import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import { CARD_WIDTH } from "../../../services/layout/cardDimensions";
import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { buildPolygonPath, buildRectPath } from "../../paths/shapes";

type GinghamTabletopProps = { top: number; depth: number; ramp: ColorRamp; colors: ArtColors };

const STRIPE_COUNT = 17;
/** Width of a stripe at the table's near edge ÷ its width at the far edge. */
const PERSPECTIVE_RATIO = 1.3;
/** Cross stripes, in fractions of `depth` from the table's far edge. */
const ROWS = [
  { offset: 0, height: 0.12 },
  { offset: 0.26, height: 0.16 },
  { offset: 0.59, height: 0.2 }
];

/** A gingham cloth in perspective that spans the card, from y = `top` to `top + depth`. */
export function GinghamTabletop({ top, depth, ramp, colors }: GinghamTabletopProps): ReactNode {
  const rect = { x: 0, y: top, width: CARD_WIDTH, height: depth };
  const stripeWidth = CARD_WIDTH / (2 * STRIPE_COUNT - 1);
  const getNearX = (farX: number): number =>
    CARD_WIDTH / 2 + (farX - CARD_WIDTH / 2) * PERSPECTIVE_RATIO;
  const columnsPath = Array.from({ length: STRIPE_COUNT }, (_, index) => {
    const left = 2 * index * stripeWidth;
    return buildPolygonPath([
      { x: left, y: top },
      { x: left + stripeWidth, y: top },
      { x: getNearX(left + stripeWidth), y: top + depth },
      { x: getNearX(left), y: top + depth }
    ]);
  }).join("");
  const rowsPath = ROWS.map(({ offset, height }) =>
    buildRectPath({ ...rect, y: top + offset * depth, height: height * depth })
  ).join("");
  return (
    <>
      <Path d={buildRectPath(rect)} fill={colors.white} />
      <Path d={columnsPath} fill={ramp.base} fillOpacity={0.28} />
      <Path d={rowsPath} fill={ramp.base} fillOpacity={0.28} />
    </>
  );
}
