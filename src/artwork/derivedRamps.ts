import { colord } from "colord";

import { mixColors } from "./artColors";
import type { ArtColors, ColorRamp } from "../types/artwork";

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

/** Returns a ramp for cheeks and red fruit: `petal`, or `gold` in a palette whose `petal` is blue. */
export function getRedRamp({ petal, gold }: ArtColors): ColorRamp {
  const { r: red, b: blue } = colord(petal.base).toRgb();
  return red > blue ? petal : gold;
}

/** `berry` is whichever of `petal` and `gold` is nearer to red, and `contrast` is the other. */
type PartyRamps = { berry: ColorRamp; contrast: ColorRamp };

/** Keeps strawberries and cheeks warm in a palette whose `petal` is blue. */
export function getPartyRamps(colors: ArtColors): PartyRamps {
  const berry = getRedRamp(colors);
  return { berry, contrast: berry === colors.petal ? colors.gold : colors.petal };
}

/** Returns a lighter, yellower `foliage`, which separates one plant from its neighbors. */
export function createLimeRamp(colors: ArtColors): ColorRamp {
  const { foliage, gold, white, isDark } = colors;
  // Blue foliage or a reddish `gold` would mix to gray, so those palettes tint toward white.
  const tint = isDark || getRedRamp(colors) === gold ? white : gold.base;
  return {
    ...foliage,
    light: mixColors(foliage.light, tint, 0.34),
    base: mixColors(foliage.base, tint, 0.26),
    dark: mixColors(foliage.dark, tint, 0.14)
  };
}

/** Returns a warm brown ramp for pastry, bread and wood. */
export function createCrustRamp(colors: ArtColors): ColorRamp {
  const { gold } = colors;
  const brown = mixColors(gold.deep, getRedRamp(colors).deep, 0.3);
  return {
    ...gold,
    base: mixColors(gold.base, brown, 0.16),
    dark: mixColors(gold.base, brown, 0.55),
    deep: mixColors(brown, colors.black, 0.18)
  };
}
