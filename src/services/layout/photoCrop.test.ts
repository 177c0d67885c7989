import * as fc from "fast-check";
import { expect, it } from "vitest";

import { getImageRect } from "./photoCrop";
import { resolveDesignLayout } from "./resolveLayout";
import { createNumberArbitrary, PROPERTY_SEED } from "../../../test/support/arbitraries";
import { sizeKeys } from "../../data/outputSizes";
import { containsRect } from "../geometry/rects";

it("covers the slot for any photo shape and any transform", () => {
  const slot = { x: 0, y: 0, width: 800, height: 400 };
  const photoSizeArbitrary = fc.record({
    width: fc.integer({ min: 1, max: 4000 }),
    height: fc.integer({ min: 1, max: 4000 })
  });
  const valueArbitrary = createNumberArbitrary(-10, 10);
  const transformArbitrary = fc.record({
    x: valueArbitrary,
    y: valueArbitrary,
    scale: valueArbitrary
  });

  const property = fc.property(photoSizeArbitrary, transformArbitrary, (photoSize, transform) => {
    expect(containsRect(getImageRect(transform, photoSize, slot), slot)).toBe(true);
  });
  fc.assert(property, { seed: PROPERTY_SEED });
});

it.each(sizeKeys)("keeps the crop center at the slot's center at %s", (sizeKey) => {
  const slot = resolveDesignLayout(null, sizeKey, true).photoSlot.rect;

  const image = getImageRect({ x: 0.2, y: -0.1, scale: 2.5 }, { width: 4000, height: 3000 }, slot);

  expect((slot.width / 2 - image.x) / image.width).toBeCloseTo(0.7);
  expect((slot.height / 2 - image.y) / image.height).toBeCloseTo(0.4);
});
