import { colord, extend } from "colord";
import mixPlugin from "colord/plugins/mix";

import type { ArtColors, ColorRamp } from "../types/artwork";
import type { Palette } from "../types/catalog";

extend([mixPlugin]);

const WHITE = "#FFFFFF";
const GREEN_HUE = 150;
const RED_HUE = 0;
const AMBER_HUE = 42;
const AMBER_HUE_TOLERANCE = 12;
const MIN_YELLOW_SATURATION = 86;

const mixedColorCache = new Map<string, string>();
const artColorsByPalette = new WeakMap<Palette, ArtColors>();

/** Returns `color` moved toward `targetColor` by `ratio`, in [0, 1]. */
export function mixColors(color: string, targetColor: string, ratio: number): string {
  const cacheKey = `${color} ${targetColor} ${ratio}`;
  const mixedColor = mixedColorCache.get(cacheKey) ?? colord(color).mix(targetColor, ratio).toHex();
  mixedColorCache.set(cacheKey, mixedColor);
  return mixedColor;
}

function getHueDistance(ramp: ColorRamp, hue: number): number {
  return 180 - Math.abs(Math.abs(colord(ramp.base).hue() - hue) - 180);
}

function findNearestRamp(ramps: ColorRamp[], hue: number): ColorRamp {
  return ramps.reduce((nearest, ramp) =>
    getHueDistance(ramp, hue) < getHueDistance(nearest, hue) ? ramp : nearest
  );
}

/** Darker tones have lower hues, because a yellow that is only darkened looks olive. */
function buildYellowRamp(amber: ColorRamp): ColorRamp {
  const saturation = Math.max(colord(amber.base).toHsl().s, MIN_YELLOW_SATURATION);
  const buildTone = (hue: number, lightness: number): string =>
    colord({ h: hue, s: saturation, l: lightness }).toHex();
  return {
    pale: buildTone(50, 88),
    light: buildTone(52, 74),
    base: buildTone(49, 60),
    dark: buildTone(44, 52),
    deep: buildTone(37, 43),
    faint: amber.faint
  };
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
  const gold = findNearestRamp(warmRamps, AMBER_HUE);
  const amber =
    getHueDistance(gold, AMBER_HUE) <= AMBER_HUE_TOLERANCE
      ? gold
      : buildRamp(colord(gold.base).hue(AMBER_HUE).toHex());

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
    petal: warmRamps.find((ramp) => ramp !== gold) ?? primary,
    red: findNearestRamp(warmRamps, RED_HUE),
    amber,
    yellow: buildYellowRamp(amber)
  };
}

export function getArtColors(palette: Palette): ArtColors {
  const artColors = artColorsByPalette.get(palette) ?? buildArtColors(palette);
  artColorsByPalette.set(palette, artColors);
  return artColors;
}
