import { colord } from "colord";
import { expect, it } from "vitest";

import { buildInsideScene } from "./foldedCard";
import { TYPICAL_FIELDS } from "../../../dev/samples/sampleText";
import { createTestCard, TEST_LOCALE } from "../../../test/support/testCards";
import { palettes } from "../../data/palettes";

it.each(palettes)("colors the inside of a $name card at 4.5:1 on white", ({ id: paletteId }) => {
  const { textBlocks } = buildInsideScene(
    createTestCard({ ...TYPICAL_FIELDS, paletteId }),
    "a4",
    TEST_LOCALE
  );
  expect(
    Math.min(...textBlocks.map((block) => colord(block.color).contrast("#FFFFFF")))
  ).toBeGreaterThanOrEqual(4.5);
});

it("has no inside page without a message, event or sender", () => {
  expect(buildInsideScene(createTestCard({ heading: "Hello" }), "a4", TEST_LOCALE)).toBeNull();
});
