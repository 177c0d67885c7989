import type { Placement } from "./placement";
import { containsPoint } from "../../services/geometry/rects";
import type { Rect } from "../../types/geometry";

type ScatterOptions = {
  area: Rect;
  /** Average distance between neighbors. */
  spacing: number;
  seed: number;
  /** No placement has its origin inside one of these. */
  excludedRects?: readonly Rect[];
};

/** Returns a deterministic generator of numbers in [0, 1), so a design always looks the same. */
export function createRandomGenerator(seed: number): () => number {
  let state = Math.imul(seed, 2654435761);
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

/** Spreads placements over a jittered grid, with any rotation and a scale in [0.7, 1.3). */
export function scatterPlacements({
  area,
  spacing,
  seed,
  excludedRects = []
}: ScatterOptions): Placement[] {
  const getRandomNumber = createRandomGenerator(seed);
  const columnCount = Math.max(1, Math.round(area.width / spacing));
  const rowCount = Math.max(1, Math.round(area.height / spacing));
  const getCellOffset = (): number => 0.12 + 0.76 * getRandomNumber();

  return Array.from({ length: columnCount * rowCount }, (_, index) => ({
    x: area.x + (((index % columnCount) + getCellOffset()) * area.width) / columnCount,
    y: area.y + ((Math.floor(index / columnCount) + getCellOffset()) * area.height) / rowCount,
    rotation: 360 * getRandomNumber(),
    scale: 0.7 + 0.6 * getRandomNumber()
  })).filter((placement) => !excludedRects.some((rect) => containsPoint(rect, placement)));
}
