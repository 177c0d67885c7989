import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";

import { duplicateCard } from "./copyCard";
import { createTestCard, createTestPlacement, TEST_NOW } from "../../../test/support/testCards";

function duplicateTestCard(overrides) {
  return duplicateCard(createTestCard(overrides), randomUUID, TEST_NOW);
}

it("appends ' copy' to the title", () => {
  expect(duplicateTestCard({ title: "For Maya" }).title).toBe("For Maya copy");
});

it("shortens a long title at a grapheme boundary", () => {
  expect(duplicateTestCard({ title: `${"a".repeat(53)}👍🏽` }).title).toBe(`${"a".repeat(53)} copy`);
});

it("gives the duplicate its own sticker placements", () => {
  const duplicate = duplicateTestCard({ stickers: [createTestPlacement()] });
  expect(duplicate.stickers).toEqual([
    createTestPlacement({ id: expect.not.stringMatching("placement-1"), cardId: duplicate.id })
  ]);
});

it("refers to the same photo", () => {
  expect(duplicateTestCard({ photoId: "photo-1" }).photoId).toBe("photo-1");
});
