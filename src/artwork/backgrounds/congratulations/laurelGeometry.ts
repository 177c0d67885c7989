import { getBoundingRect, getRectCenter } from "../../../services/geometry/rects";
import type { Point, Rect } from "../../../types/geometry";
import type { ResolvedLayout } from "../../../types/scene";

/** The radii apply before `scale`. */
type WreathGeometry = { center: Point; scale: number; radiusX: number; radiusY: number };

/** The widths that the wreath encloses at scale 1, and its radius around each. */
const PHOTO_WIDTH = 620;
const PHOTO_RADIUS = 345;
const HEADING_WIDTH = 615;
const HEADING_RADIUS = 385;
/** How far the bow hangs below the wreath's stems at scale 1. */
const BOW_HEIGHT = 102;

function getSlotRect({ textSlots }: ResolvedLayout, field: "heading" | "message"): Rect {
  return getBoundingRect(
    textSlots.filter(({ fields }) => fields.includes(field)).map(({ rect }) => rect)
  );
}

/** Fits the wreath around the photo or, without one, around the heading. */
export function getWreathGeometry(layout: ResolvedLayout): WreathGeometry {
  if (layout.photoSlot) {
    const { rect } = layout.photoSlot;
    return {
      center: getRectCenter(rect),
      scale: rect.width / PHOTO_WIDTH,
      radiusX: PHOTO_RADIUS,
      radiusY: PHOTO_RADIUS
    };
  }
  const headingRect = getSlotRect(layout, "heading");
  const center = getRectCenter(headingRect);
  const scale = headingRect.width / HEADING_WIDTH;
  const maxRadiusY = (getSlotRect(layout, "message").y - center.y) / scale - BOW_HEIGHT;
  return {
    center,
    scale,
    radiusX: HEADING_RADIUS,
    radiusY: Math.min(HEADING_RADIUS, Math.round(maxRadiusY))
  };
}
