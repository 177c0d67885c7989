import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ColorRamp } from "../../../types/artwork";
import { formatTransform, type Placement, selectByStride } from "../../paths/placement";

type CurlingRibbonProps = { placement: Placement; ramp: ColorRamp; length: number; width?: number };

/** The left or right extreme of one turn of the helix, and the ribbon's height there. */
type Fold = { x: number; y: number; height: number };

const HALF_TURN_LENGTH = 30;
const MAX_RADIUS = 17;

function createFolds(length: number, width: number): Fold[] {
  const halfTurnCount = Math.max(4, Math.round(length / HALF_TURN_LENGTH));
  return Array.from({ length: halfTurnCount + 1 }, (_, index) => {
    const progress = index / halfTurnCount;
    const radius = MAX_RADIUS * Math.min(1, index / 3) * (1 - 0.45 * progress ** 2);
    const sway = -12 * Math.sin((progress * length) / 70);
    return {
      x: Math.round(sway + (index % 2 === 0 ? radius : -radius)),
      // The exponent stretches the first turns, as the ribbon's weight would.
      y: Math.round((length - width) * progress ** 0.8),
      height: Math.round(width * Math.min(1, 0.36 + 0.28 * index))
    };
  });
}

function buildHalfTurnPath(start: Fold, end: Fold): string {
  const handle = Math.round(0.45 * (end.y - start.y));
  const startBottom = start.y + start.height;
  const endBottom = end.y + end.height;
  return [
    `M${start.x} ${start.y}`,
    `C${start.x} ${start.y + handle} ${end.x} ${end.y - handle} ${end.x} ${end.y}V${endBottom}`,
    `C${end.x} ${endBottom - handle} ${start.x} ${startBottom + handle} ${start.x} ${startBottom}Z`
  ].join("");
}

function buildFacePath(folds: readonly Fold[], face: "front" | "back"): string {
  const halfTurns = folds.flatMap((fold, index) => {
    const nextFold = folds[index + 1];
    return nextFold ? [buildHalfTurnPath(fold, nextFold)] : [];
  });
  return selectByStride(halfTurns, 2, face === "front" ? 0 : 1).join("");
}

/** A two-sided ribbon that spirals down from the origin to y = `length`, about 50 wide. */
export function CurlingRibbon({
  placement,
  ramp,
  length,
  width = 11
}: CurlingRibbonProps): ReactNode {
  const folds = createFolds(length, width);
  const upperEdge = folds.map((fold) => ({ ...fold, height: fold.height / 4 }));
  return (
    <G transform={formatTransform(placement)} strokeWidth={2} strokeLinejoin="round">
      <Path d={buildFacePath(folds, "back")} fill={ramp.deep} />
      <Path d={buildFacePath(folds, "front")} fill={ramp.base} stroke={ramp.base} />
      <Path d={buildFacePath(upperEdge, "front")} fill={ramp.light} />
    </G>
  );
}
