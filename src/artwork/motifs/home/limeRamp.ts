import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import { getRedRamp } from "../redRamp";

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
