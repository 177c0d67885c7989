import { colord } from "colord";

import { mixColors } from "./artColors";
import { clampNumber } from "../services/geometry/numbers";
import type { ArtColors, ColorRamp } from "../types/artwork";

const MIN_PASTEL_SATURATION = 34;
const MAX_PASTEL_SATURATION = 62;

/** Returns `ramp` one step lighter, for blush petals and young leaves. */
export function createLightRamp(ramp: ColorRamp): ColorRamp {
  return {
    ...ramp,
    light: ramp.pale,
    base: mixColors(ramp.light, ramp.pale, 0.2),
    dark: mixColors(ramp.base, ramp.light, 0.55),
    deep: ramp.base
  };
}

/** Returns `ramp` one step darker, for leaves in shade. */
export function createDarkRamp(ramp: ColorRamp): ColorRamp {
  return { ...ramp, base: ramp.dark, dark: ramp.deep };
}

/** Returns a ramp for white petals, with warm shades that show against a light background. */
export function createWhiteRamp({ white, gold, petal }: ArtColors): ColorRamp {
  const shade = mixColors(gold.deep, petal.light, 0.45);
  return {
    pale: white,
    light: white,
    base: white,
    dark: mixColors(white, shade, 0.34),
    deep: mixColors(white, shade, 0.65),
    faint: gold.faint
  };
}

/** Returns whichever of `petal` and `gold` is not `red`. */
export function getContrastRamp({ red, petal, gold }: ArtColors): ColorRamp {
  return red === petal ? gold : petal;
}

/** Returns a lighter, yellower `foliage`, which separates one plant from its neighbors. */
export function createLimeRamp(colors: ArtColors): ColorRamp {
  const { foliage, gold, white, isDark } = colors;
  // Blue foliage or a reddish `gold` would mix to gray, so those palettes tint toward white.
  const tint = isDark || colors.red === gold ? white : gold.base;
  return {
    ...foliage,
    light: mixColors(foliage.light, tint, 0.34),
    base: mixColors(foliage.base, tint, 0.26),
    dark: mixColors(foliage.dark, tint, 0.14)
  };
}

/** Returns a warm brown ramp for pastry, bread and wood. */
export function createCrustRamp({ amber, red, black }: ArtColors): ColorRamp {
  const brown = mixColors(amber.deep, red.deep, 0.3);
  return {
    ...amber,
    base: mixColors(amber.base, brown, 0.16),
    dark: mixColors(amber.base, brown, 0.55),
    deep: mixColors(brown, black, 0.18)
  };
}

/** Returns clear tints of the hue of `ramp`. A dark color that is mixed with white looks gray. */
export function createPastelRamp(ramp: ColorRamp): ColorRamp {
  const { h: hue, s: saturation } = colord(ramp.base).toHsl();
  const buildTone = (lightness: number): string =>
    colord({
      h: hue,
      s: clampNumber(saturation, MIN_PASTEL_SATURATION, MAX_PASTEL_SATURATION),
      l: lightness
    }).toHex();
  return {
    ...ramp,
    pale: buildTone(89),
    light: buildTone(79),
    base: buildTone(68),
    dark: buildTone(57),
    deep: buildTone(43)
  };
}

/** Returns a rich color that gold stands out against. Light palettes take it from `ramp`. */
export function getPanelColor({ isDark, background }: ArtColors, ramp: ColorRamp): string {
  return isDark ? colord(background).lighten(0.1).saturate(0.1).toHex() : ramp.dark;
}

/** Returns a low-contrast `foliage`, for the rearmost leaves of a branch. */
export function createDistantRamp({ foliage, black, isDark }: ArtColors): ColorRamp {
  const light = isDark ? mixColors(foliage.deep, black, 0.25) : foliage.faint;
  return {
    ...foliage,
    light,
    base: mixColors(light, foliage.base, 0.3),
    dark: mixColors(light, foliage.base, 0.44)
  };
}
