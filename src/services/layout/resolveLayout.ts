import { getCardSize } from "./cardDimensions";
import { getTemplate } from "../../data/designs";
import type { SizeKey } from "../../types/card";
import type { Layout, PhotoSlot } from "../../types/catalog";
import type { Rect, Size } from "../../types/geometry";
import type { ResolvedLayout, ResolvedPhotoSlot } from "../../types/scene";
import { fitRect } from "../geometry/rects";

function denormalizeRect(rect: Rect, cardSize: Size): Rect {
  return {
    x: rect.x * cardSize.width,
    y: rect.y * cardSize.height,
    width: rect.width * cardSize.width,
    height: rect.height * cardSize.height
  };
}

function resolvePhotoSlot(slot: PhotoSlot, cardSize: Size): ResolvedPhotoSlot {
  const bounds = denormalizeRect(slot.rect, cardSize);
  const aspectRatio = slot.shape === "circle" ? 1 : slot.aspectRatio;
  const rect =
    aspectRatio === undefined ? bounds : fitRect({ width: aspectRatio, height: 1 }, bounds);
  return {
    rect,
    shape: slot.shape,
    rotation: slot.rotation ?? 0
  };
}

/** Converts a normalized `layout` to card units. */
export function resolveLayout(layout: Layout, sizeKey: SizeKey): ResolvedLayout {
  const cardSize = getCardSize(sizeKey);
  return {
    ...cardSize,
    textSlots: layout.textSlots.map((slot) => ({
      ...slot,
      rect: denormalizeRect(slot.rect, cardSize)
    })),
    photoSlot: layout.photoSlot ? resolvePhotoSlot(layout.photoSlot, cardSize) : null,
    fontSizes: layout.fontSizes
  };
}

export function resolveDesignLayout(
  designId: string | null,
  sizeKey: SizeKey,
  hasPhoto: boolean
): ResolvedLayout {
  const layouts = getTemplate(designId).layout[sizeKey === "square" ? "square" : "tall"];
  return resolveLayout(hasPhoto ? layouts.withPhoto : layouts.withoutPhoto, sizeKey);
}
