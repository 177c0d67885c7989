import { expect, it } from "vitest";

import { describeFinishedSize, describeOutput } from "./describeOutput";

it.each([
  ["png", "a5", "1748 × 2480 px"],
  ["pdf", "portrait", "120 × 150 mm"],
  ["pdf", "letter", "8.5 × 11 in"]
])("describes a %s at %s as %s", (format, sizeKey, expectedText) => {
  expect(describeOutput({ format, sizeKey, layoutKey: "cardOnly" }).dimensions).toBe(expectedText);
});

it.each([
  ["twoPerSheet", "a4", "Each card is 120 × 150 mm"],
  ["fourPerSheet", "a4", "Each card is 95 × 119 mm"],
  ["folded", "letter", "Folds to 4.25 × 5.5 in"]
])(
  "gives the finished size of a portrait card for %s on %s",
  (layoutKey, paperKey, expectedText) => {
    expect(describeFinishedSize({ sizeKey: "portrait", layoutKey, paperKey })).toBe(expectedText);
  }
);
