import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ColorRamp } from "../../../types/artwork";
import { formatTransform, type Placement } from "../../paths/placement";

type CurlingRibbonProps = { placement: Placement; ramp: ColorRamp; length: number };

/** The left or right extreme of one turn of the helix, and the ribbon's height there. */
type Fold = { x: number; y: number; height: number };

const HALF_TURN_LENGTH = 30;
const MAX_RADIUS = 17;

function createFolds(length: number): Fold[] {
  const halfTurnCount = Math.max(4, Math.round(length / HALF_TURN_LENGTH));
  return Array.from({ length: halfTurnCount + 1 }, (_, index) => {
    const progress = index / halfTurnCount;
    const radius = MAX_RADIUS * Math.min(1, index / 3) * (1 - 0.45 * progress ** 2);
    const sway = -12 * Math.sin((progress * length) / 70);
    return {
      x: Math.round(sway + (index % 2 === 0 ? radius : -radius)),
      // The exponent stretches the first turns, as the ribbon's weight would.
      y: Math.round((length - 11) * progress ** 0.8),
      height: Math.min(11, 4 + 3 * index)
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

/** A two-sided ribbon that spirals down from the origin to y = `length`, about 50 wide. */
export function CurlingRibbon({ placement, ramp, length }: CurlingRibbonProps): ReactNode {
  const folds = createFolds(length);
  const halfTurns = folds.flatMap((fold, index) => {
    const nextFold = folds[index + 1];
    return nextFold ? [buildHalfTurnPath(fold, nextFold)] : [];
  });
  const backPath = halfTurns.filter((_, index) => index % 2 === 1).join("");
  const frontPath = halfTurns.filter((_, index) => index % 2 === 0).join("");
  return (
    <G transform={formatTransform(placement)} strokeWidth={2} strokeLinejoin="round">
      <Path d={backPath} fill={ramp.light} stroke={ramp.light} />
      <Path d={frontPath} fill={ramp.base} stroke={ramp.base} />
    </G>
  );
}
