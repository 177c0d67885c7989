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
