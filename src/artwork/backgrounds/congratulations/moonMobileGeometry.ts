import { getRectCenter } from "../../../services/geometry/rects";
import type { ResolvedLayout } from "../../../types/scene";
import { getTextEdges } from "../../paths/layoutBounds";
import type { Placement } from "../../paths/placement";

/** Relative to the mobile. */
export const MOON_PLACEMENT = { x: -22, y: 392, scale: 2.6 };

/** Relative to the mobile. The circle covers the inner edge of the moon. */
const PHOTO_CIRCLE = { x: 92, y: 325, diameter: 436 };

/** From the card's top edge to the text, at scale 1. */
const MOBILE_HEIGHT = 726;
const BAR_Y = 54;
const MAX_SCALE = 1.04;

/** Aligns `PHOTO_CIRCLE` with the photo. Without one, fits the mobile above the text. */
export function getMobilePlacement(layout: ResolvedLayout): Placement & { scale: number } {
  if (!layout.photoSlot) {
    const textTop = getTextEdges(layout).top;
    const scale = Math.min(textTop / MOBILE_HEIGHT, MAX_SCALE);
    return { x: layout.width / 2, y: textTop - (MOBILE_HEIGHT - BAR_Y) * scale, scale };
  }
  const { rect } = layout.photoSlot;
  const center = getRectCenter(rect);
  const scale = rect.width / PHOTO_CIRCLE.diameter;
  return {
    x: center.x - PHOTO_CIRCLE.x * scale,
    y: center.y - PHOTO_CIRCLE.y * scale,
    scale
  };
}
