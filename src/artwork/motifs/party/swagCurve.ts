import type { Point } from "../../../types/geometry";
import type { CubicCurve } from "../../paths/cubicCurve";

/** Returns the parabola from `start` to `end` whose midpoint hangs `sag` below their chord. */
export function createSwagCurve(start: Point, end: Point, sag: number): CubicCurve {
  const getControlPoint = (ratio: number): Point => ({
    x: start.x + ratio * (end.x - start.x),
    y: start.y + ratio * (end.y - start.y) + (4 / 3) * sag
  });
  return [start, getControlPoint(1 / 3), getControlPoint(2 / 3), end];
}
