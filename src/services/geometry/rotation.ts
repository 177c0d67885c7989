import { containsPoint, createCenteredRect, getRectCenter } from "./rects";
import type { Point, Rect } from "../../types/geometry";

export function convertRadiansToDegrees(radians: number): number {
  "worklet";
  return (radians * 180) / Math.PI;
}

/** Rotates `vector` clockwise about the origin, with the y axis pointing down. */
export function rotateVector(vector: Point, degrees: number): Point {
  "worklet";
  const radians = (degrees * Math.PI) / 180;
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  return { x: vector.x * cosine - vector.y * sine, y: vector.x * sine + vector.y * cosine };
}

/** Returns the axis-aligned bounds of `rect` rotated about its center. */
export function getRotatedBounds(rect: Rect, degrees: number): Rect {
  const widthVector = rotateVector({ x: rect.width, y: 0 }, degrees);
  const heightVector = rotateVector({ x: 0, y: rect.height }, degrees);
  return createCenteredRect(getRectCenter(rect), {
    width: Math.abs(widthVector.x) + Math.abs(heightVector.x),
    height: Math.abs(widthVector.y) + Math.abs(heightVector.y)
  });
}

export function isPointInRotatedRect(point: Point, rect: Rect, degrees: number): boolean {
  "worklet";
  const center = getRectCenter(rect);
  const offset = rotateVector({ x: point.x - center.x, y: point.y - center.y }, -degrees);
  return containsPoint(rect, { x: center.x + offset.x, y: center.y + offset.y });
}
