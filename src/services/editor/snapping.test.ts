import { expect, it } from "vitest";

import { snapSticker } from "./snapping";

const CANVAS_SIZE = { width: 300, height: 300 };
const START = { x: 0.2, y: 0.2, scale: 1, rotation: 20 };

it.each([
  ["x", 0.515, 0.5],
  ["x", 0.53, 0.53],
  ["y", 0.485, 0.5],
  ["rotation", 93, 90],
  ["rotation", 357, 0],
  ["rotation", 80, 80]
])("snaps %s from %d to %d", (property, value, expectedValue) => {
  expect(snapSticker(START, { ...START, [property]: value }, CANVAS_SIZE).transform[property]).toBe(
    expectedValue
  );
});

it("keeps a slight tilt while the sticker is only dragged", () => {
  const start = { ...START, rotation: 3 };
  expect(snapSticker(start, { ...start, x: 0.3 }, CANVAS_SIZE).transform.rotation).toBe(3);
});
