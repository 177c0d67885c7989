import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import { getRedRamp } from "../redRamp";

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
