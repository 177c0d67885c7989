import { getBoundingRect, insetRect } from "../../services/geometry/rects";
import type { Rect } from "../../types/geometry";
import type { ResolvedLayout } from "../../types/scene";

type Edges = { left: number; top: number; right: number; bottom: number };

/** Returns the smallest rectangle that contains every text slot of `layout`. */
export function getTextRect(layout: ResolvedLayout): Rect {
  return getBoundingRect(layout.textSlots.map((slot) => slot.rect));
}

export function getTextEdges(layout: ResolvedLayout): Edges {
  const { x, y, width, height } = getTextRect(layout);
  return { left: x, top: y, right: x + width, bottom: y + height };
}

/** Returns the layout's text and photo rectangles, enlarged by `clearance` on every side. */
export function getContentRects(layout: ResolvedLayout, clearance: number): Rect[] {
  const slots = layout.photoSlot ? [...layout.textSlots, layout.photoSlot] : layout.textSlots;
  return slots.map((slot) => insetRect(slot.rect, -clearance));
}
