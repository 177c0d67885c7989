import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { mixColors } from "../../artColors";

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
