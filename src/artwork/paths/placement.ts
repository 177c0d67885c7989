import { rotateVector } from "../../services/geometry/rotation";
import type { Point } from "../../types/geometry";

/** Where a shape's origin goes. The shape is mirrored, scaled and rotated, in that order. */
export type Placement = Point & {
  scale?: number;
  /** Degrees, clockwise. */
  rotation?: number;
  /** Mirrors the shape about its vertical axis. */
  isMirrored?: boolean;
};

export const ORIGIN: Point = { x: 0, y: 0 };

/** Returns the value of an SVG `transform` attribute. */
export function formatTransform({ x, y, scale = 1, rotation = 0, isMirrored }: Placement): string {
  const scaleX = isMirrored ? -scale : scale;
  return `translate(${x.toFixed(2)} ${y.toFixed(2)}) rotate(${rotation.toFixed(2)}) scale(${scaleX.toFixed(4)} ${scale.toFixed(4)})`;
}

/** Returns `count` placements at the origin, evenly spread over a full turn. */
export function createRadialPlacements(count: number, startRotation = 0): Placement[] {
  return Array.from({ length: count }, (_, index) => ({
    x: 0,
    y: 0,
    rotation: startRotation + (360 * index) / count
  }));
}

/** Returns `count` copies of `start`, each offset from the previous one by `step`. */
export function createLinearPlacements(count: number, start: Placement, step: Point): Placement[] {
  return Array.from({ length: count }, (_, index) => ({
    ...start,
    x: start.x + index * step.x,
    y: start.y + index * step.y
  }));
}

/** Returns the items at indexes `offset`, `offset + stride`, `offset + 2 * stride` and so on. */
export function selectByStride<Item>(
  items: readonly Item[],
  stride: number,
  offset: number
): Item[] {
  return items.filter((_, index) => index % stride === offset);
}

/** Converts `point` from the coordinates of a placed shape to those of its parent. */
export function transformPoint(
  point: Point,
  { x, y, scale = 1, rotation = 0, isMirrored }: Placement
): Point {
  const offset = rotateVector({ x: isMirrored ? -point.x : point.x, y: point.y }, rotation);
  return { x: x + scale * offset.x, y: y + scale * offset.y };
}
