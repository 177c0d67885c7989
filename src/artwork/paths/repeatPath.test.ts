import { describe, expect, it } from "vitest";

import { buildRadialPath, buildSymmetricPath, repeatPath } from "./repeatPath";

describe("repeatPath", () => {
  it("joins one translated copy per placement", () => {
    const placements = [
      { x: 10, y: 0 },
      { x: 0, y: 20 }
    ];

    expect(repeatPath("M0 0L1 2Z", placements)).toBe("M10 0L11 2ZM0 20L1 22Z");
  });

  it("mirrors and scales before it rotates", () => {
    const placement = { x: 0, y: 0, scale: 2, rotation: 90, isMirrored: true };

    expect(repeatPath("M1 0", [placement])).toBe("M0 -2");
  });

  it("converts horizontal and vertical lines, so that they rotate", () => {
    expect(repeatPath("M1 1h2v3", [{ x: 0, y: 0, rotation: 90 }])).toBe("M-1 1L-1 3L-4 3");
  });

  it("scales and rotates the ellipse of an arc", () => {
    const placement = { x: 0, y: 0, scale: 2, rotation: 90 };

    expect(repeatPath("M0 0A4 2 0 0 1 8 0", [placement])).toBe("M0 0A8 4 90 0 1 0 16");
  });

  it("inverts the sweep flag of a mirrored arc", () => {
    const placement = { x: 0, y: 0, isMirrored: true };

    expect(repeatPath("M0 0A4 2 0 0 1 8 0", [placement])).toBe("M0 0A4 2 0 0 0 -8 0");
  });

  it("rounds coordinates to two decimals", () => {
    expect(repeatPath("M0 0", [{ x: 1 / 3, y: 1e-9 }])).toBe("M0.33 0");
  });
});

describe("buildRadialPath", () => {
  it("spreads count copies over a full turn", () => {
    expect(buildRadialPath("M1 0", 4)).toBe("M1 0M0 1M-1 0M0 -1");
  });
});

describe("buildSymmetricPath", () => {
  it("appends the reflection about x = 0", () => {
    expect(buildSymmetricPath("M1 2Q3 4 5 6")).toBe("M1 2Q3 4 5 6M-1 2Q-3 4 -5 6");
  });
});
