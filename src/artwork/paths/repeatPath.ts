import svgpath from "svgpath";

import { createRadialPlacements, formatTransform, ORIGIN, type Placement } from "./placement";

/** Joins one copy of `pathData` per placement, so that one `Path` element draws them all. */
export function repeatPath(pathData: string, placements: readonly Placement[]): string {
  const shape = svgpath(pathData).abs();
  return placements
    .map((placement) =>
      svgpath.from(shape).transform(formatTransform(placement)).round(2).toString()
    )
    .join("");
}

/** Joins `count` copies of `pathData`, evenly rotated about the origin. */
export function buildRadialPath(pathData: string, count: number, startRotation = 0): string {
  return repeatPath(pathData, createRadialPlacements(count, startRotation));
}

/** Joins `pathData` and its reflection about x = 0. */
export function buildSymmetricPath(pathData: string): string {
  return repeatPath(pathData, [ORIGIN, { ...ORIGIN, isMirrored: true }]);
}
