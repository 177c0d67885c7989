import { colord } from "colord";
import { describe, expect, it } from "vitest";

import { getArtColors } from "./artColors";
import { getPalette, palettes } from "../data/palettes";

describe("getArtColors", () => {
  it.each(palettes)("derives an amber with a hue from 30 to 54 in $name", (palette) => {
    const hue = colord(getArtColors(palette).amber.base).hue();

    expect(hue).toBeGreaterThanOrEqual(30);
    expect(hue).toBeLessThanOrEqual(54);
  });

  it("uses the palette's own yellow as amber", () => {
    const palette = getPalette("peony");

    expect(getArtColors(palette).amber.base).toBe(palette.accent);
  });

  it.each([
    ["peony", "primary"],
    ["seaside", "accent"],
    ["meadow", "secondary"]
  ])("takes red in %s from the %s color", (paletteId, colorKey) => {
    const palette = getPalette(paletteId);

    expect(getArtColors(palette).red.base).toBe(palette[colorKey]);
  });
});
