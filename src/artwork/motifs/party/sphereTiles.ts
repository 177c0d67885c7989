import { memoize } from "es-toolkit/function";

import { rotateVector } from "../../../services/geometry/rotation";
import type { Point } from "../../../types/geometry";
import { buildPolygonPath } from "../../paths/shapes";

export type SphereTile = { center: Point; pathData: string };

export const SPHERE_RADIUS = 100;
/** Turns the lower pole toward the viewer, so that the rows of tiles curve. */
const TILT_DEGREES = 20;
/** Half the side of a tile, as a fraction of its grid cell. The remainder is the joint. */
const TILE_EXTENT = 0.455;

/**
 * Projects a point of the sphere orthographically. A point on the far side moves to the outline.
 */
function projectPoint(latitude: number, longitude: number): Point & { isVisible: boolean } {
  const meridian = rotateVector({ x: 1, y: 0 }, latitude);
  const parallel = rotateVector({ x: meridian.x, y: 0 }, longitude);
  const { x: y, y: depth } = rotateVector({ x: meridian.y, y: parallel.y }, TILT_DEGREES);
  const isVisible = depth > 0;
  const scale = isVisible ? SPHERE_RADIUS : SPHERE_RADIUS / Math.hypot(parallel.x, y);
  return { x: parallel.x * scale, y: y * scale, isVisible };
}

/**
 * Returns the visible tiles of a sphere centered on the origin, with `rowCount` rows from
 * pole to pole.
 */
export const getSphereTiles = memoize((rowCount: number): readonly SphereTile[] => {
  const cellDegrees = 180 / rowCount;
  const extent = TILE_EXTENT * cellDegrees;
  const tiles: SphereTile[] = [];
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex += 1) {
    for (let columnIndex = 0; columnIndex < 2 * rowCount; columnIndex += 1) {
      const latitude = (rowIndex + 0.5) * cellDegrees - 90;
      const longitude = (columnIndex + 0.2) * cellDegrees;
      const corners = [
        projectPoint(latitude - extent, longitude - extent),
        projectPoint(latitude - extent, longitude + extent),
        projectPoint(latitude + extent, longitude + extent),
        projectPoint(latitude + extent, longitude - extent)
      ];
      if (corners.some((corner) => corner.isVisible)) {
        tiles.push({
          center: projectPoint(latitude, longitude),
          pathData: buildPolygonPath(corners)
        });
      }
    }
  }
  return tiles;
});
