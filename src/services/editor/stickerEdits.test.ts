import { expect, it } from "vitest";

import {
  addSticker,
  clampStickerTransform,
  duplicateSticker,
  reorderSticker
} from "./stickerEdits";
import { createTestCard, createTestPlacement } from "../../../test/support/testCards";
import { sortBackToFront } from "../layout/stickerGeometry";

function createCardWithStickers(ids) {
  return createTestCard({ stickers: ids.map((id, z) => createTestPlacement({ id, z })) });
}

function listLayerIds(card) {
  return sortBackToFront(card.stickers).map(({ id }) => id);
}

it("adds a sticker in front of the others", () => {
  expect(
    listLayerIds(addSticker(createCardWithStickers(["a", "b"]), createTestPlacement({ id: "c" })))
  ).toEqual(["a", "b", "c"]);
});

it("refuses a 51st sticker", () => {
  const card = createCardWithStickers(Array.from({ length: 50 }, (_, index) => String(index)));
  expect(addSticker(card, createTestPlacement()).stickers).toHaveLength(50);
});

it("offsets a duplicate toward the card's center", () => {
  const card = createTestCard({ stickers: [createTestPlacement({ x: 1, y: 0, scale: 2 })] });
  expect(duplicateSticker(card, "placement-1", "copy").stickers[1]).toMatchObject({
    id: "copy",
    x: expect.closeTo(0.93),
    y: 0.07,
    scale: 2
  });
});

it.each([
  ["a", 1, ["b", "a", "c"]],
  ["c", -1, ["a", "c", "b"]],
  ["c", 1, ["a", "b", "c"]],
  ["a", -1, ["a", "b", "c"]]
])("reorders sticker %s by %d", (placementId, offset, expectedIds) => {
  expect(
    listLayerIds(reorderSticker(createCardWithStickers(["a", "b", "c"]), placementId, offset))
  ).toEqual(expectedIds);
});

it.each([
  ["x", -3, 0],
  ["y", 9, 1],
  ["scale", 0.01, 0.2],
  ["scale", 12, 3],
  ["rotation", -15, 345]
])("clamps %s from %d to %d", (property, value, expectedValue) => {
  expect(clampStickerTransform(createTestPlacement({ [property]: value }))[property]).toBe(
    expectedValue
  );
});
