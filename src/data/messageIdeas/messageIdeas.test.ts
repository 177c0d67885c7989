import { expect, it } from "vitest";

import { getDefaultOccasion, getOccasion, listTones, occasions } from ".";
import { createTestCard, TEST_LOCALE } from "../../../test/support/testCards";
import { buildScene } from "../../services/layout/buildScene";
import { designs } from "../designs";
import { blankTemplate } from "../designs/blankTemplate";

const messages = occasions.flatMap((occasion) => Object.values(occasion.messages).flat());

it("offers at least 120 different messages", () => {
  expect(new Set(messages).size).toBeGreaterThanOrEqual(120);
});

it.each([blankTemplate, ...designs])(
  "fits every message and both names on $name at its default size",
  (template) => {
    const cutOffMessages = messages.filter((message) => {
      const card = createTestCard(
        { message, recipient: "Dear Aunt Rosa,", sender: "Love, Sam" },
        template
      );
      return buildScene(card, card.sizeKey, TEST_LOCALE).warnings.length > 0;
    });
    expect(cutOffMessages).toEqual([]);
  }
);

it.each([
  ["balloons", "birthday"],
  ["picnic", "invitation"],
  ["moon-mobile", "newBaby"],
  ["new-home", "newHome"],
  ["shared-umbrella", "getWell"],
  [null, "everyday"]
])("opens design %s on %s", (designId, expectedId) => {
  expect(getDefaultOccasion(designId).id).toBe(expectedId);
});

it("has no playful tone for sympathy", () => {
  expect(listTones(getOccasion("sympathy"))).toEqual(["warm", "short"]);
});
