import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { buildScene, composeScene } from "./buildScene";
import { resolveDesignLayout } from "./resolveLayout";
import { LONGEST_MESSAGE } from "../../../dev/samples/sampleText";
import {
  createIdArbitrary,
  editableFieldArbitraries,
  PROPERTY_SEED
} from "../../../test/support/arbitraries";
import { createTestCard, createTestPlacement, TEST_LOCALE } from "../../../test/support/testCards";
import { designs } from "../../data/designs";
import { palettes } from "../../data/palettes";
import { typeStyles } from "../../data/typeStyles";
import { containsRect, getOverlapArea, getRectCenter } from "../geometry/rects";

const blankLayout = resolveDesignLayout(null, "square", false);
const blankSlotRect = blankLayout.textSlots[0].rect;

function buildTestScene(overrides) {
  const card = createTestCard(overrides);
  return buildScene(card, card.sizeKey, TEST_LOCALE);
}

function listLines(overrides) {
  return buildTestScene(overrides).textBlocks.flatMap((block) => block.lines);
}

function listLineTexts(overrides) {
  return listLines(overrides).map((line) => line.text);
}

describe("shrinking", () => {
  const getFontScale = (message) =>
    buildTestScene({ message }).textBlocks[0].fontSize / blankLayout.fontSizes.body;

  it("keeps the base size for text that fits", () => {
    expect(getFontScale("See you soon.")).toBe(1);
  });

  it("shrinks no further than the text needs", () => {
    expect(getFontScale(LONGEST_MESSAGE.slice(0, 300))).toBeCloseTo(0.9);
  });

  it("stops at 70%", () => {
    expect(getFontScale(LONGEST_MESSAGE)).toBeCloseTo(0.7);
  });

  it("shrinks a long word instead of breaking it", () => {
    expect(listLineTexts({ heading: "Congratulations" })).toEqual(["Congratulations"]);
  });

  it("cuts off only the overlong field", () => {
    const scene = buildTestScene({ heading: "Hello", message: LONGEST_MESSAGE, sender: "Sam" });
    expect(scene.warnings).toEqual([{ kind: "textCutOff", field: "message" }]);
  });
});

describe("wrapping", () => {
  it("balances the lines of a short paragraph", () => {
    expect(listLineTexts({ message: "Wishing you a very happy day today" })).toEqual([
      "Wishing you a very",
      "happy day today"
    ]);
  });

  it("keeps typed line breaks and blank lines", () => {
    expect(listLineTexts({ message: "One\r\n\nTwo" })).toEqual(["One", "", "Two"]);
  });

  it("never splits an emoji sequence", () => {
    const lineTexts = listLineTexts({ message: "👩‍👩‍👧".repeat(30) });
    expect(lineTexts.map((text) => text.replaceAll("👩‍👩‍👧", ""))).toEqual(["", "", ""]);
  });

  it.each([
    ["Japanese without spaces", "お誕生日おめでとうございます。".repeat(12)],
    ["a 200-character URL", `https://example.com/${"a".repeat(180)}`],
    ["600 × W", "W".repeat(600)],
    ["40 newlines", `a${"\n".repeat(40)}b`]
  ])("keeps %s inside the slot", (_name, message) => {
    const [block] = buildTestScene({ message }).textBlocks;
    expect(containsRect(blankSlotRect, block.bounds)).toBe(true);
  });

  it("keeps any text inside its slot and off other fields", () => {
    const cardArbitrary = fc.record({
      ...editableFieldArbitraries,
      designId: createIdArbitrary(designs)
    });
    const property = fc.property(cardArbitrary, (fields) => {
      const { textSlots } = resolveDesignLayout(fields.designId, fields.sizeKey, false);
      const { textBlocks } = buildTestScene(fields);
      for (const block of textBlocks) {
        const slot = textSlots.find((candidate) => candidate.fields.includes(block.field));
        expect(containsRect(slot.rect, block.bounds)).toBe(true);
        expect(
          textBlocks.filter(
            (other) => other !== block && getOverlapArea(block.bounds, other.bounds) > 0
          )
        ).toEqual([]);
      }
    });
    fc.assert(property, { seed: PROPERTY_SEED, numRuns: 300 });
  });
});

describe("scripts", () => {
  describe.each(typeStyles)("in $name", ({ id: typeStyleId }) => {
    it.each(["Zażółć gęślą jaźń", "С днём рождения", '<b>Tom & "Jo"</b>', "عيد سعيد 2027"])(
      "keeps %s intact",
      (message) => {
        expect(listLineTexts({ message, typeStyleId })).toEqual([message]);
      }
    );
  });

  it("lays out decomposed accents like composed ones", () => {
    expect(listLines({ message: "Zoe\u0308" })).toEqual(listLines({ message: "Zoë" }));
  });

  it("gives each paragraph the direction of its first letter", () => {
    expect(listLines({ message: "2027 عيد\nHello" }).map((line) => line.direction)).toEqual([
      "rtl",
      "ltr"
    ]);
  });

  it("marks a Latin line of a right-to-left paragraph as right-to-left", () => {
    expect(listLineTexts({ message: "عيد سعيد Featherstonehaugh Montgomery" }).at(-1)).toMatch(
      /^\u200f[FM]/
    );
  });
});

describe("positioning", () => {
  it("centers the remaining text when other fields are empty", () => {
    const [block] = buildTestScene({ sender: "Sam", message: "  " }).textBlocks;
    expect(getRectCenter(block.bounds).y).toBeCloseTo(getRectCenter(blankSlotRect).y);
  });

  it("starts left-aligned lines at the slot's edge", () => {
    expect(
      listLines({ message: "Hi\nthere", alignment: "left" }).map((line) => line.rect.x)
    ).toEqual([blankSlotRect.x, blankSlotRect.x]);
  });

  it("increases the line height from tight to loose", () => {
    const [tight, normal, loose] = ["tight", "normal", "loose"].map(
      (spacing) => listLines({ message: "Hi", spacing })[0].rect.height
    );
    expect(tight).toBeLessThan(normal);
    expect(normal).toBeLessThan(loose);
  });

  it("shows no date or time line for a location alone", () => {
    expect(listLineTexts({ eventLocation: "The park" })).toEqual(["The park"]);
  });
});

describe("safe margin", () => {
  it("is 5% of the shorter side on every edge", () => {
    expect(buildTestScene({ sizeKey: "portrait" }).safeArea).toEqual({
      x: 50,
      y: 50,
      width: 900,
      height: 1150
    });
  });

  it("warns when a layout puts text outside it", () => {
    const layout = {
      ...blankLayout,
      textSlots: [{ fields: ["sender"], rect: { x: 0, y: 0, width: 1000, height: 80 } }]
    };
    const scene = composeScene(createTestCard({ sender: "Sam" }), {
      sizeKey: "square",
      locale: TEST_LOCALE,
      photo: null,
      layout,
      palette: palettes[0]
    });
    expect(scene.warnings).toEqual([{ kind: "textOutsideMargin", field: "sender" }]);
  });

  it("accepts a sticker that touches it", () => {
    expect(buildTestScene({ stickers: [createTestPlacement({ x: 0.15 })] }).warnings).toEqual([]);
  });

  it("warns when rotation takes a sticker's corner outside it", () => {
    expect(
      buildTestScene({ stickers: [createTestPlacement({ x: 0.15, rotation: 45 })] }).warnings
    ).toEqual([{ kind: "stickerOutsideMargin", placementId: "placement-1" }]);
  });
});
