import { colord, extend } from "colord";
import mixPlugin from "colord/plugins/mix";

import type { ArtColors, ColorRamp } from "../types/artwork";
import type { Palette } from "../types/catalog";

extend([mixPlugin]);

const WHITE = "#FFFFFF";
const GREEN_HUE = 150;
const YELLOW_HUE = 42;

const mixedColorCache = new Map<string, string>();
const artColorsByPalette = new WeakMap<Palette, ArtColors>();

/** Returns `color` moved toward `targetColor` by `ratio`, in [0, 1]. */
export function mixColors(color: string, targetColor: string, ratio: number): string {
  const cacheKey = `${color} ${targetColor} ${ratio}`;
  const mixedColor = mixedColorCache.get(cacheKey) ?? colord(color).mix(targetColor, ratio).toHex();
  mixedColorCache.set(cacheKey, mixedColor);
  return mixedColor;
}

function findNearestRamp(ramps: ColorRamp[], hue: number): ColorRamp {
  const getHueDistance = (ramp: ColorRamp): number =>
    180 - Math.abs(Math.abs(colord(ramp.base).hue() - hue) - 180);
  return ramps.reduce((nearest, ramp) =>
    getHueDistance(ramp) < getHueDistance(nearest) ? ramp : nearest
  );
}

function buildArtColors(palette: Palette): ArtColors {
  const background = colord(palette.background);
  const isDark = background.isDark();
  const black = isDark ? background.darken(0.04).toHex() : palette.text;

  const buildRamp = (base: string): ColorRamp => ({
    pale: mixColors(base, WHITE, 0.7),
    light: mixColors(base, WHITE, 0.38),
    base,
    dark: mixColors(colord(base).darken(0.07).toHex(), black, 0.06),
    deep: mixColors(colord(base).darken(0.13).toHex(), black, 0.24),
    // A color mixed into a dark background looks muddy, so the background is lightened first.
    faint: isDark
      ? mixColors(background.lighten(0.09).toHex(), base, 0.08)
      : mixColors(palette.background, base, 0.22)
  });
  const primary = buildRamp(palette.primary);
  const accent = buildRamp(palette.accent);
  const secondary = buildRamp(palette.secondary);

  const foliage = findNearestRamp([primary, accent, secondary], GREEN_HUE);
  const warmRamps = [primary, accent, secondary].filter((ramp) => ramp !== foliage);
  const gold = findNearestRamp(warmRamps, YELLOW_HUE);

  return {
    isDark,
    background: palette.background,
    backgroundTint: isDark
      ? background.lighten(0.045).toHex()
      : mixColors(palette.background, WHITE, 0.5),
    white: isDark ? palette.text : mixColors(palette.background, WHITE, 0.85),
    black,
    line: palette.text,
    primary,
    accent,
    secondary,
    foliage,
    gold,
    petal: warmRamps.find((ramp) => ramp !== gold) ?? primary
  };
}

export function getArtColors(palette: Palette): ArtColors {
  const artColors = artColorsByPalette.get(palette) ?? buildArtColors(palette);
  artColorsByPalette.set(palette, artColors);
  return artColors;
}
