import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { BackdropProps } from "../../../types/artwork";
import type { Size } from "../../../types/geometry";
import { buildPolygonPath } from "../../paths/shapes";

const TABLE_DEPTH = 90;
const STRIPE_COUNT = 17;
/** Width of a stripe at the card's bottom edge ÷ its width at the table's far edge. */
const PERSPECTIVE_RATIO = 1.3;
/** Cross stripes, measured down from the table's far edge. */
const ROWS = [
  { offset: 0, height: 11 },
  { offset: 23, height: 14 },
  { offset: 53, height: 18 }
];

export function getTableTop(cardSize: Size): number {
  return Math.round(cardSize.height) - TABLE_DEPTH;
}

/** A gingham tablecloth in perspective, along the card's bottom edge. */
export function PartyTable({ colors, layout }: BackdropProps): ReactNode {
  const { width, height } = layout;
  const top = getTableTop(layout);
  const stripeWidth = width / (2 * STRIPE_COUNT - 1);
  const getNearX = (farX: number): number => width / 2 + (farX - width / 2) * PERSPECTIVE_RATIO;
  const columnsPath = Array.from({ length: STRIPE_COUNT }, (_, index) => {
    const left = 2 * index * stripeWidth;
    return buildPolygonPath([
      { x: left, y: top },
      { x: left + stripeWidth, y: top },
      { x: getNearX(left + stripeWidth), y: height },
      { x: getNearX(left), y: height }
    ]);
  }).join("");
  const rowsPath = ROWS.map((row) => `M0 ${top + row.offset}H${width}v${row.height}H0Z`).join("");
  return (
    <>
      <Path d={`M0 ${top}H${width}V${Math.ceil(height)}H0Z`} fill={colors.white} />
      <Path d={columnsPath} fill={colors.petal.base} fillOpacity={0.28} />
      <Path d={rowsPath} fill={colors.petal.base} fillOpacity={0.28} />
    </>
  );
}
