import { ORIGIN, type Placement } from "./placement";
import { buildRectPath } from "./shapes";
import { insetRect } from "../../services/geometry/rects";
import { rotateVector } from "../../services/geometry/rotation";
import type { Size } from "../../types/geometry";

type EdgeRepeatOptions = {
  /** Distance from the card's edge to the origin of each repeat. */
  inset: number;
  /** Length left free at both ends of each side, measured from the card's corner. */
  cornerLength: number;
  /** Length of one repeat at scale 1. */
  repeatLength: number;
};

/** Returns the placements that copy a top-left ornament to all four corners, clockwise. */
export function createCornerPlacements({ width, height }: Size, inset = 0): Placement[] {
  return [
    { x: inset, y: inset, rotation: 0 },
    { x: width - inset, y: inset, rotation: 90 },
    { x: width - inset, y: height - inset, rotation: 180 },
    { x: inset, y: height - inset, rotation: 270 }
  ];
}

/**
 * Returns the centers of a whole number of repeats on each side, scaled uniformly so that they
 * join. A repeat's x axis runs clockwise along the side, and its y axis points into the card.
 */
export function createEdgePlacements(
  cardSize: Size,
  { inset, cornerLength, repeatLength }: EdgeRepeatOptions
): Placement[] {
  return createCornerPlacements(cardSize).flatMap(({ x, y, rotation = 0 }) => {
    const sideLength = rotation % 180 === 0 ? cardSize.width : cardSize.height;
    const availableLength = sideLength - 2 * cornerLength;
    const repeatCount = Math.round(availableLength / repeatLength);
    const step = availableLength / repeatCount;
    return Array.from({ length: repeatCount }, (_, index) => {
      const offset = rotateVector({ x: cornerLength + (index + 0.5) * step, y: inset }, rotation);
      return { x: x + offset.x, y: y + offset.y, rotation, scale: step / repeatLength };
    });
  });
}

/** Returns the card's outline, moved inward by `inset`. */
export function buildInsetOutlinePath(cardSize: Size, inset: number): string {
  return buildRectPath(insetRect({ ...ORIGIN, ...cardSize }, inset));
}
