import { STICKER_BASE_SIZE } from "../../data/cardRules";
import type { StickerPlacement, StickerTransform } from "../../types/card";
import type { Rect, Size } from "../../types/geometry";
import { createCenteredRect } from "../geometry/rects";
import { getRotatedBounds } from "../geometry/rotation";

/** Returns the sticker's square before rotation, in card units. */
export function getStickerRect(transform: StickerTransform, cardSize: Size): Rect {
  "worklet";
  const side = STICKER_BASE_SIZE * transform.scale;
  const center = { x: transform.x * cardSize.width, y: transform.y * cardSize.height };
  return createCenteredRect(center, { width: side, height: side });
}

/** Returns the axis-aligned bounds of the rotated sticker, in card units. */
export function getStickerBounds(transform: StickerTransform, cardSize: Size): Rect {
  return getRotatedBounds(getStickerRect(transform, cardSize), transform.rotation);
}

export function sortBackToFront(placements: readonly StickerPlacement[]): StickerPlacement[] {
  return [...placements].sort((first, second) => first.z - second.z);
}
