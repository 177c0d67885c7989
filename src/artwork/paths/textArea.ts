import { getBoundingRect } from "../../services/geometry/rects";
import type { ResolvedLayout } from "../../types/scene";

export type Edges = { left: number; top: number; right: number; bottom: number };

/** Returns the edges of the smallest rectangle that contains every text slot of `layout`. */
export function getTextEdges(layout: ResolvedLayout): Edges {
  const { x, y, width, height } = getBoundingRect(layout.textSlots.map((slot) => slot.rect));
  return { left: x, top: y, right: x + width, bottom: y + height };
}
