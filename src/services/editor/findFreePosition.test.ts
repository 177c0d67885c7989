import { expect, it } from "vitest";

import { findFreePosition } from "./findFreePosition";
import { addSticker } from "./stickerEdits";
import { createTestCard, TEST_LOCALE } from "../../../test/support/testCards";
import { getOverlapArea } from "../geometry/rects";
import { buildScene } from "../layout/buildScene";
import { getStickerBounds } from "../layout/stickerGeometry";

function buildSceneWithStickers(stickerCount) {
  let card = createTestCard({ heading: "Hello", message: "See you on Saturday" });
  for (let index = 0; index < stickerCount; index += 1) {
    card = addSticker(card, {
      ...findFreePosition(buildScene(card, "square", TEST_LOCALE)),
      id: String(index),
      stickerId: "heart"
    });
  }
  return buildScene(card, "square", TEST_LOCALE);
}

it("keeps new stickers clear of text and each other while there is room", () => {
  const scene = buildSceneWithStickers(6);
  const rects = [
    ...scene.textBlocks.map((block) => block.bounds),
    ...scene.stickers.map((placement) => getStickerBounds(placement, scene))
  ];
  expect(
    rects.filter((rect) => rects.some((other) => other !== rect && getOverlapArea(rect, other) > 0))
  ).toEqual([]);
});

it("stays inside the safe margin on a crowded card", () => {
  expect(buildSceneWithStickers(50).warnings).toEqual([]);
});
