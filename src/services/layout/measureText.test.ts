import { openSync } from "fontkit";
import { describe, expect, it } from "vitest";

import { measureTextWidth } from "./measureText";
import { CARD_FONT_PATHS } from "../../../scripts/support/cardFontPaths";

describe.each(Object.entries(CARD_FONT_PATHS))("%s", (fontName, fontPath) => {
  const font = openSync(fontPath);

  it.each([
    "To AVA: a wonderful office day",
    "Zażółć gęślą jaźń",
    "С днём рождения",
    "Chúc mừng sinh nhật"
  ])("measures %s within 1.5 percent of fontkit", (text) => {
    const expectedWidth = font.layout(text).advanceWidth / font.unitsPerEm;
    expect(Math.abs(measureTextWidth(text, fontName) / expectedWidth - 1)).toBeLessThan(0.015);
  });
});

it.each([
  ["👍🏽", 1.4],
  ["🇳🇿", 1.4],
  ["誕", 1.05],
  ["עִ", 0.8]
])("estimates the fallback grapheme %s as %d em", (grapheme, expectedWidth) => {
  expect(measureTextWidth(grapheme, "Lora-Regular")).toBe(expectedWidth);
});
