import type { Placement } from "./placement";
import type { Point } from "../../types/geometry";

/** Returns `count` copies of `start`, each offset from the previous one by `step`. */
export function createLinearPlacements(count: number, start: Placement, step: Point): Placement[] {
  return Array.from({ length: count }, (_, index) => ({
    ...start,
    x: start.x + index * step.x,
    y: start.y + index * step.y
  }));
}
