import type { ResolvedLayout, ResolvedPhotoSlot } from "../../../types/scene";
import { getTextEdges } from "../../paths/layoutBounds";

/** From the top of the sill to the text. The sill and the cat's tail hang into this gap. */
const SILL_CLEARANCE = 66;
const WINDOW_TOP = 66;

/**
 * Returns the window's glass: the photo slot, or else an arch that fills the area above the text.
 */
export function getWindowOpening(layout: ResolvedLayout): ResolvedPhotoSlot {
  if (layout.photoSlot) {
    return layout.photoSlot;
  }
  const height = getTextEdges(layout).top - SILL_CLEARANCE - WINDOW_TOP;
  const width = Math.min(height, 260 + 0.42 * height);
  return {
    rect: { x: (layout.width - width) / 2, y: WINDOW_TOP, width, height },
    shape: "arch",
    rotation: 0
  };
}
