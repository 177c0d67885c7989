import { describe, expect, it } from "vitest";

import { createEdgePlacements } from "./borderGeometry";

const CARD_SIZE = { width: 1000, height: 1415 };
const OPTIONS = { inset: 30, cornerLength: 50, repeatLength: 100 };

function getRightSidePlacements() {
  return createEdgePlacements(CARD_SIZE, OPTIONS).filter(({ rotation }) => rotation === 90);
}

describe("createEdgePlacements", () => {
  it("rounds a side to the nearest whole number of repeats", () => {
    expect(getRightSidePlacements()).toHaveLength(13);
  });

  it("scales the repeats so that the last one ends at cornerLength", () => {
    const { y, scale } = getRightSidePlacements().at(-1);

    expect(y + (scale * OPTIONS.repeatLength) / 2).toBeCloseTo(1365);
  });

  it("moves the repeats inward by inset", () => {
    for (const { x } of getRightSidePlacements()) {
      expect(x).toBeCloseTo(970);
    }
  });
});
