import { getRectCenter } from "../../../services/geometry/rects";
import type { ResolvedLayout } from "../../../types/scene";
import { PICTURE_SIZE } from "../../motifs/party/InstantPrint";
import { getTextEdges } from "../../paths/layoutBounds";
import type { Placement } from "../../paths/placement";

/** The space that the print needs above and below its picture's center at scale 1. */
const HEIGHT_ABOVE_CENTER = 312;
const HEIGHT_BELOW_CENTER = 328;
const ROTATION = -4;

/** Returns the placement of the print around the photo or, without one, above the text. */
export function getMainPrintPlacement(layout: ResolvedLayout): Placement & { scale: number } {
  const { photoSlot } = layout;
  if (photoSlot) {
    const { rect, rotation } = photoSlot;
    return { ...getRectCenter(rect), scale: rect.width / PICTURE_SIZE, rotation };
  }
  const scale = getTextEdges(layout).top / (HEIGHT_ABOVE_CENTER + HEIGHT_BELOW_CENTER);
  return { x: layout.width / 2, y: HEIGHT_ABOVE_CENTER * scale, scale, rotation: ROTATION };
}
