import { describe, expect, it } from "vitest";

import { buildCurvePath, createAlternatingPlacements, getCurvePlacement } from "./cubicCurve";

const ARCH_CURVE = [
  { x: 0, y: 0 },
  { x: 0, y: -100 },
  { x: 100, y: -100 },
  { x: 100, y: 0 }
];

describe("buildCurvePath", () => {
  it("formats the curve as one cubic segment", () => {
    expect(buildCurvePath(ARCH_CURVE)).toBe("M0.0 0.0C0.0 -100.0 100.0 -100.0 100.0 0.0");
  });
});

describe("getCurvePlacement", () => {
  it.each([
    [0, { x: 0, y: 0, rotation: 0 }],
    [0.5, { x: 50, y: -75, rotation: 90 }],
    [1, { x: 100, y: 0, rotation: 180 }]
  ])("returns the point and direction at parameter %d", (parameter, expected) => {
    expect(getCurvePlacement(ARCH_CURVE, parameter)).toEqual(expected);
  });
});

describe("createAlternatingPlacements", () => {
  it("spans the range with count placements", () => {
    const options = { count: 3, range: [0, 1], scales: [1, 1], angle: 40 };

    const placements = createAlternatingPlacements(ARCH_CURVE, options);

    expect(placements.map(({ x }) => x)).toEqual([0, 50, 100]);
  });

  it("rotates consecutive placements to opposite sides of the curve", () => {
    const options = { count: 3, range: [0, 0], scales: [1, 1], angle: 40 };

    const placements = createAlternatingPlacements(ARCH_CURVE, options);

    expect(placements.map(({ rotation }) => Math.sign(rotation))).toEqual([1, -1, 1]);
  });
});
