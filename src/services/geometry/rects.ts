import type { Point, Rect, Size } from "../../types/geometry";

/** Absorbs floating-point error when edges coincide. */
const EDGE_TOLERANCE = 1e-6;

export function getRectCenter(rect: Rect): Point {
  "worklet";
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
}

export function createCenteredRect(center: Point, { width, height }: Size): Rect {
  "worklet";
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

/** Moves every edge inward by `inset`. A negative `inset` enlarges the rectangle. */
export function insetRect(rect: Rect, inset: number): Rect {
  "worklet";
  return {
    x: rect.x + inset,
    y: rect.y + inset,
    width: rect.width - 2 * inset,
    height: rect.height - 2 * inset
  };
}

export function scaleSize(size: Size, scale: number): Size {
  "worklet";
  return { width: size.width * scale, height: size.height * scale };
}

/** Returns the largest size with the aspect ratio of `content` that fits in `container`. */
export function fitSize(content: Size, container: Size): Size {
  return scaleSize(
    content,
    Math.min(container.width / content.width, container.height / content.height)
  );
}

/** Returns the largest rectangle with the aspect ratio of `content`, centered in `container`. */
export function fitRect(content: Size, container: Rect): Rect {
  return createCenteredRect(getRectCenter(container), fitSize(content, container));
}

/** `rects` must not be empty. */
export function getBoundingRect(rects: readonly Rect[]): Rect {
  const x = Math.min(...rects.map((rect) => rect.x));
  const y = Math.min(...rects.map((rect) => rect.y));
  const right = Math.max(...rects.map((rect) => rect.x + rect.width));
  const bottom = Math.max(...rects.map((rect) => rect.y + rect.height));
  return { x, y, width: right - x, height: bottom - y };
}

export function containsPoint(rect: Rect, point: Point): boolean {
  "worklet";
  return (
    point.x >= rect.x &&
    point.x <= rect.x + rect.width &&
    point.y >= rect.y &&
    point.y <= rect.y + rect.height
  );
}

export function containsRect(outer: Rect, inner: Rect): boolean {
  const bounds = insetRect(outer, -EDGE_TOLERANCE);
  return (
    containsPoint(bounds, inner) &&
    containsPoint(bounds, { x: inner.x + inner.width, y: inner.y + inner.height })
  );
}

export function getOverlapArea(first: Rect, second: Rect): number {
  const width =
    Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const height =
    Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  return width > EDGE_TOLERANCE && height > EDGE_TOLERANCE ? width * height : 0;
}
