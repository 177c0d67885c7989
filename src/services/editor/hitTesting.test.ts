import { expect, it } from "vitest";

import { findGestureTarget } from "./hitTesting";
import { createTestPlacement } from "../../../test/support/testCards";

const placement = createTestPlacement();
const photo = { slot: { rect: { x: 100, y: 100, width: 800, height: 800 }, rotation: 0 } };

function findTarget(modelOverrides, point, pointerCount = 1) {
  const model = {
    cardSize: { width: 1000, height: 1000 },
    unitSize: 0.3,
    stickers: [placement],
    selectedSticker: null,
    photo,
    ...modelOverrides
  };
  return findGestureTarget(model, point, pointerCount);
}

it("finds the frontmost sticker under the touch", () => {
  const frontPlacement = createTestPlacement({ id: "front", z: 1 });
  expect(findTarget({ stickers: [placement, frontPlacement] }, { x: 500, y: 500 }).placement).toBe(
    frontPlacement
  );
});

it("misses the corner that a rotated sticker has vacated", () => {
  expect(findTarget({ stickers: [{ ...placement, rotation: 45 }] }, { x: 595, y: 595 }).kind).toBe(
    "photo"
  );
});

it("finds a tiny sticker from 22 points away", () => {
  expect(
    findTarget({ stickers: [{ ...placement, scale: 0.2 }] }, { x: 500 + 22 / 0.3, y: 500 }).kind
  ).toBe("sticker");
});

it("gives two fingers to the selected sticker, even over the photo", () => {
  expect(findTarget({ selectedSticker: placement }, { x: 150, y: 150 }, 2).kind).toBe("sticker");
});

it("finds nothing on the background", () => {
  expect(findTarget({}, { x: 20, y: 20 })).toBeNull();
});
