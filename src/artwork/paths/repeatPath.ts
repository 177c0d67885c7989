import { parsePath, type PathSegment } from "./parsePath";
import { createRadialPlacements, ORIGIN, type Placement } from "./placement";
import { rotateVector } from "../../services/geometry/rotation";

function roundCoordinate(value: number): number {
  return Math.round(100 * value) / 100;
}

// Equivalent to svgpath's `transform`, which allocates a matrix and a copy of every segment.
function formatPlacedSegments(segments: readonly PathSegment[], placement: Placement): string {
  const { x: originX, y: originY, scale = 1, rotation = 0, isMirrored } = placement;
  const xAxis = rotateVector({ x: isMirrored ? -scale : scale, y: 0 }, rotation);
  const yAxis = rotateVector({ x: 0, y: scale }, rotation);
  let pathData = "";
  for (const { command, points, arc } of segments) {
    pathData += command;
    if (arc) {
      const radii = `${roundCoordinate(scale * arc.radiusX)} ${roundCoordinate(scale * arc.radiusY)}`;
      const arcRotation = roundCoordinate(rotation + (isMirrored ? -arc.rotation : arc.rotation));
      const sweepFlag = isMirrored ? 1 - arc.sweepFlag : arc.sweepFlag;
      pathData += `${radii} ${arcRotation} ${arc.largeArcFlag} ${sweepFlag} `;
    }
    let separator = "";
    for (const { x, y } of points) {
      const placedX = roundCoordinate(originX + x * xAxis.x + y * yAxis.x);
      const placedY = roundCoordinate(originY + x * xAxis.y + y * yAxis.y);
      pathData += `${separator}${placedX} ${placedY}`;
      separator = " ";
    }
  }
  return pathData;
}

/** Joins one copy of `pathData` per placement, so that one `Path` element draws them all. */
export function repeatPath(pathData: string, placements: readonly Placement[]): string {
  const segments = parsePath(pathData);
  return placements.map((placement) => formatPlacedSegments(segments, placement)).join("");
}

/** Joins `count` copies of `pathData`, evenly rotated about the origin. */
export function buildRadialPath(pathData: string, count: number, startRotation = 0): string {
  return repeatPath(pathData, createRadialPlacements(count, startRotation));
}

/** Joins `pathData` and its reflection about x = 0. */
export function buildSymmetricPath(pathData: string): string {
  return repeatPath(pathData, [ORIGIN, { ...ORIGIN, isMirrored: true }]);
}
