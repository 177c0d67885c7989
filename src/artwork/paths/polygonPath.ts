import type { Point } from "../../types/geometry";

/** Returns a closed path through `points`. */
export function buildPolygonPath(points: readonly Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join("L")}Z`;
}
