import { describe, expect, it } from "vitest";

import { designs } from ".";
import { LONGEST_MESSAGE, TYPICAL_FIELDS } from "../../../dev/samples/sampleText";
import { createTestCard, createTestPhoto, TEST_LOCALE } from "../../../test/support/testCards";
import { containsRect, getOverlapArea } from "../../services/geometry/rects";
import { getRotatedBounds } from "../../services/geometry/rotation";
import { buildScene } from "../../services/layout/buildScene";
import { getSafeArea } from "../../services/layout/cardDimensions";
import { resolveDesignLayout } from "../../services/layout/resolveLayout";
import { SLOT_FIELDS, SPACINGS } from "../cardRules";
import { sizeKeys } from "../outputSizes";
import { typeStyles } from "../typeStyles";
import { blankTemplate } from "./blankTemplate";

const typeStyleIds = typeStyles.map((typeStyle) => typeStyle.id);

function getSlotRects({ textSlots, photoSlot }) {
  const textRects = textSlots.map((slot) => slot.rect);
  return photoSlot
    ? [...textRects, getRotatedBounds(photoSlot.rect, photoSlot.rotation)]
    : textRects;
}

describe.each([blankTemplate, ...designs])("$name", (template) => {
  const layouts = sizeKeys.flatMap((sizeKey) =>
    [false, true].map((hasPhoto) => ({
      ...resolveDesignLayout(template.id, sizeKey, hasPhoto),
      label: `${sizeKey}, hasPhoto=${hasPhoto}`
    }))
  );

  function getWarnings(overrides, photo = null) {
    const card = createTestCard(overrides, template);
    return buildScene(card, card.sizeKey, TEST_LOCALE, photo).warnings;
  }

  it("assigns each field to exactly one slot", () => {
    for (const layout of layouts) {
      const fields = layout.textSlots.flatMap((slot) => slot.fields);
      expect(fields.toSorted(), layout.label).toEqual(SLOT_FIELDS.toSorted());
    }
  });

  it("keeps every slot inside the safe margin", () => {
    for (const layout of layouts) {
      const outsideRects = getSlotRects(layout).filter(
        (rect) => !containsRect(getSafeArea(layout), rect)
      );
      expect(outsideRects, layout.label).toEqual([]);
    }
  });

  it("has no overlapping slots", () => {
    for (const layout of layouts) {
      const rects = getSlotRects(layout);
      const overlappingRects = rects.filter((rect) =>
        rects.some((other) => other !== rect && getOverlapArea(rect, other) > 0)
      );
      expect(overlappingRects, layout.label).toEqual([]);
    }
  });

  it("gives the photo at least 300 card units on each side", () => {
    for (const { photoSlot, label } of layouts.filter((layout) => layout.photoSlot)) {
      expect(Math.min(photoSlot.rect.width, photoSlot.rect.height), label).toBeGreaterThanOrEqual(
        300
      );
    }
  });

  it.each(typeStyleIds)("fits its default text in %s at every size and spacing", (typeStyleId) => {
    for (const sizeKey of sizeKeys) {
      for (const spacing of SPACINGS) {
        const overrides = { typeStyleId, sizeKey, spacing };
        expect(getWarnings(overrides), `${sizeKey}, ${spacing}`).toEqual([]);
        expect(getWarnings(overrides, createTestPhoto()), `${sizeKey}, ${spacing}, photo`).toEqual(
          []
        );
      }
    }
  });

  it.each(typeStyleIds)("fits a typical filled card in %s at every size", (typeStyleId) => {
    for (const sizeKey of sizeKeys) {
      const overrides = { ...TYPICAL_FIELDS, typeStyleId, sizeKey };
      expect(getWarnings(overrides), sizeKey).toEqual([]);
      expect(getWarnings(overrides, createTestPhoto()), `${sizeKey}, photo`).toEqual([]);
    }
  });

  it("cuts off a 600-character message at Square", () => {
    expect(getWarnings({ message: LONGEST_MESSAGE, sizeKey: "square" })).toContainEqual({
      kind: "textCutOff",
      field: "message"
    });
  });

  it.each(typeStyleIds)(
    "fits a 600-character message and both names in %s at A4",
    (typeStyleId) => {
      const overrides = {
        message: LONGEST_MESSAGE,
        recipient: "Maya",
        sender: "Sam",
        sizeKey: "a4",
        typeStyleId
      };
      expect(getWarnings(overrides)).toEqual([]);
    }
  );
});
