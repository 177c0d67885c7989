import type { Placement } from "./placement";
import { convertRadiansToDegrees } from "../../services/geometry/rotation";
import type { Point } from "../../types/geometry";

/** A cubic Bézier curve: start, two control points and end. */
export type CubicCurve = readonly [Point, Point, Point, Point];

type CurvePlacement = Point & { rotation: number };

type AlternatingOptions = {
  count: number;
  /** Curve parameters of the first and last placement, in [0, 1]. */
  range: readonly [number, number];
  /** Scales of the first and last placement. */
  scales: readonly [number, number];
  /** Mean angle between a placement and the curve, in degrees. */
  angle: number;
};

function interpolateNumber(start: number, end: number, ratio: number): number {
  return start + (end - start) * ratio;
}

export function buildCurvePath(curve: CubicCurve): string {
  const [start, ...rest] = curve.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
  return `M${start}C${rest.join(" ")}`;
}

/** Returns the placement at `parameter`, in [0, 1], that turns an upright shape along `curve`. */
export function getCurvePlacement(
  [start, startControl, endControl, end]: CubicCurve,
  parameter: number
): CurvePlacement {
  const interpolatePoint = (from: Point, to: Point): Point => ({
    x: interpolateNumber(from.x, to.x, parameter),
    y: interpolateNumber(from.y, to.y, parameter)
  });
  // De Casteljau's algorithm: the last segment is tangent to the curve.
  const middle = interpolatePoint(startControl, endControl);
  const before = interpolatePoint(interpolatePoint(start, startControl), middle);
  const after = interpolatePoint(middle, interpolatePoint(endControl, end));
  return {
    ...interpolatePoint(before, after),
    rotation: convertRadiansToDegrees(Math.atan2(after.x - before.x, before.y - after.y))
  };
}

/** Returns placements on alternate sides of `curve`, with slightly irregular angles and scales. */
export function createAlternatingPlacements(
  curve: CubicCurve,
  { count, range, scales, angle }: AlternatingOptions
): Placement[] {
  return Array.from({ length: count }, (_, index) => {
    const ratio = index / Math.max(1, count - 1);
    const { x, y, rotation } = getCurvePlacement(curve, interpolateNumber(...range, ratio));
    const side = index % 2 === 0 ? 1 : -1;
    return {
      x,
      y,
      rotation: rotation + side * angle * (1 + 0.2 * Math.sin(1.7 * index)),
      scale: interpolateNumber(...scales, ratio) * (1 + 0.08 * Math.cos(2.3 * index))
    };
  });
}

/** Returns the parabola from `start` to `end` whose midpoint hangs `sag` below their chord. */
export function createSwagCurve(start: Point, end: Point, sag: number): CubicCurve {
  const getControlPoint = (ratio: number): Point => ({
    x: start.x + ratio * (end.x - start.x),
    y: start.y + ratio * (end.y - start.y) + (4 / 3) * sag
  });
  return [start, getControlPoint(1 / 3), getControlPoint(2 / 3), end];
}

/**
 * Returns the placement at the midpoint of each of `count` equal parameter intervals of `curve`.
 */
export function createCurvePlacements(curve: CubicCurve, count: number): CurvePlacement[] {
  return Array.from({ length: count }, (_, index) =>
    getCurvePlacement(curve, (index + 0.5) / count)
  );
}
