import { MAX_STICKER_COUNT, MAX_STICKER_SCALE, MIN_STICKER_SCALE } from "../../data/cardRules";
import type { Card, StickerPlacement, StickerTransform } from "../../types/card";
import type { Point } from "../../types/geometry";
import { clampNumber } from "../geometry/numbers";
import { sortBackToFront } from "../layout/stickerGeometry";

/** As a fraction of the card's width and height. */
const DUPLICATE_OFFSET = 0.07;

/** Keeps the center on the card, the scale within its limits and the rotation in [0, 360). */
export function clampStickerTransform({
  x,
  y,
  scale,
  rotation
}: StickerTransform): StickerTransform {
  "worklet";
  return {
    x: clampNumber(x, 0, 1),
    y: clampNumber(y, 0, 1),
    scale: clampNumber(scale, MIN_STICKER_SCALE, MAX_STICKER_SCALE),
    rotation: rotation - 360 * Math.floor(rotation / 360)
  };
}

function setStickerOrder(card: Card, backToFront: StickerPlacement[]): Card {
  return {
    ...card,
    stickers: backToFront.map((placement, z) =>
      placement.z === z ? placement : { ...placement, z }
    )
  };
}

export function canAddSticker(card: Card): boolean {
  return card.stickers.length < MAX_STICKER_COUNT;
}

function addToFront(card: Card, placement: StickerPlacement): Card {
  return canAddSticker(card)
    ? setStickerOrder(card, [...sortBackToFront(card.stickers), placement])
    : card;
}

export function addSticker(card: Card, sticker: Point & { id: string; stickerId: string }): Card {
  return addToFront(card, { ...sticker, cardId: card.id, scale: 1, rotation: 0, z: 0 });
}

/** The copy is offset toward the card's center. */
export function duplicateSticker(card: Card, placementId: string, copyId: string): Card {
  const original = card.stickers.find(({ id }) => id === placementId);
  if (original === undefined) {
    return card;
  }
  const offsetCoordinate = (coordinate: number): number =>
    coordinate + (coordinate > 0.5 ? -DUPLICATE_OFFSET : DUPLICATE_OFFSET);
  return addToFront(card, {
    ...original,
    id: copyId,
    x: offsetCoordinate(original.x),
    y: offsetCoordinate(original.y)
  });
}

export function deleteSticker(card: Card, placementId: string): Card {
  return { ...card, stickers: card.stickers.filter(({ id }) => id !== placementId) };
}

export function setStickerTransform(
  card: Card,
  placementId: string,
  transform: StickerTransform
): Card {
  return {
    ...card,
    stickers: card.stickers.map((placement) =>
      placement.id === placementId
        ? { ...placement, ...clampStickerTransform(transform) }
        : placement
    )
  };
}

/** Moves the sticker one layer toward the front (`offset` 1) or the back (`offset` -1). */
export function reorderSticker(card: Card, placementId: string, offset: 1 | -1): Card {
  const placements = sortBackToFront(card.stickers);
  const index = placements.findIndex(({ id }) => id === placementId);
  if (index === -1 || placements[index + offset] === undefined) {
    return card;
  }
  const movedPlacements = placements.splice(index, 1);
  placements.splice(index + offset, 0, ...movedPlacements);
  return setStickerOrder(card, placements);
}
