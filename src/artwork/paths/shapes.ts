import { insetRect } from "../../services/geometry/rects";
import { getCornerRadii } from "../../services/layout/photoShape";
import type { Point, Rect } from "../../types/geometry";
import type { ResolvedPhotoSlot } from "../../types/scene";

/** A four-pointed star of radius 10, centered on the origin. */
export const SPARKLE_PATH = "M0-10Q1.6-1.6 10 0Q1.6 1.6 0 10Q-1.6 1.6-10 0Q-1.6-1.6 0-10Z";

/** A heart 20 wide, centered on the origin. */
export const HEART_PATH =
  "M0 9C-3 6-10 2-10-3.5C-10-9.5-2.5-11 0-5C2.5-11 10-9.5 10-3.5C10 2 3 6 0 9Z";

export function buildCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 1`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

/** Returns a closed path through `points`. */
export function buildPolygonPath(points: readonly Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join("L")}Z`;
}

export function buildRectPath({ x, y, width, height }: Rect): string {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}

/** Returns an open arch: a semicircle above `center`, with sides that end `sideLength` below it. */
export function buildArchPath({ x, y }: Point, radius: number, sideLength: number): string {
  return `M${x - radius} ${y + sideLength}V${y}a${radius} ${radius} 0 0 1 ${2 * radius} 0v${sideLength}`;
}

/** Returns one curve per tip. Each leaves (0, `baseY`) vertically. */
export function buildStalksPath(tips: readonly Point[], baseY = 0): string {
  return tips.map(({ x, y }) => `M0 ${baseY}Q0 ${y / 2} ${x} ${y}`).join("");
}

/** Returns the outline of the unrotated photo slot, enlarged by `outset` on every side. */
export function buildPhotoOutlinePath(slot: ResolvedPhotoSlot, outset = 0): string {
  const { x, y, width, height } = insetRect(slot.rect, -outset);
  const radii = getCornerRadii(slot);
  const top = radii.top > 0 ? radii.top + outset : 0;
  const bottom = radii.bottom > 0 ? radii.bottom + outset : 0;
  return [
    `M${x} ${y + top}`,
    `a${top} ${top} 0 0 1 ${top} ${-top}H${x + width - top}`,
    `a${top} ${top} 0 0 1 ${top} ${top}V${y + height - bottom}`,
    `a${bottom} ${bottom} 0 0 1 ${-bottom} ${bottom}H${x + bottom}`,
    `a${bottom} ${bottom} 0 0 1 ${-bottom} ${-bottom}Z`
  ].join("");
}
