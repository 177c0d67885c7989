import svgpath from "svgpath";

import type { Point } from "../../types/geometry";

/** Where a shape's origin goes. The shape is mirrored, scaled and rotated, in that order. */
export type Placement = Point & {
  scale?: number;
  /** Degrees, clockwise. */
  rotation?: number;
  /** Mirrors the shape about its vertical axis. */
  isMirrored?: boolean;
};

/** Returns the value of an SVG `transform` attribute. */
export function formatTransform({ x, y, scale = 1, rotation = 0, isMirrored }: Placement): string {
  const scaleX = isMirrored ? -scale : scale;
  return `translate(${x.toFixed(2)} ${y.toFixed(2)}) rotate(${rotation.toFixed(2)}) scale(${scaleX.toFixed(4)} ${scale.toFixed(4)})`;
}

/** Joins one copy of `pathData` per placement, so that one `Path` element draws them all. */
export function repeatPath(pathData: string, placements: readonly Placement[]): string {
  const shape = svgpath(pathData).abs();
  return placements
    .map((placement) =>
      svgpath.from(shape).transform(formatTransform(placement)).round(2).toString()
    )
    .join("");
}

/** Returns `count` placements at the origin, evenly spread over a full turn. */
export function createRadialPlacements(count: number, startRotation = 0): Placement[] {
  return Array.from({ length: count }, (_, index) => ({
    x: 0,
    y: 0,
    rotation: startRotation + (360 * index) / count
  }));
}
