import type { ArtColors } from "../../../types/artwork";
import { mixColors } from "../../artColors";

export type AnimalSpecies = "bear" | "fox" | "rabbit" | "cat";

export type FurColors = { base: string; shade: string; light: string; blush: string };

/** Returns natural fur colors for `species`, mixed from the palette. */
export function getFurColors(species: AnimalSpecies, colors: ArtColors): FurColors {
  const { amber, gold, foliage, white, black } = colors;
  const brown = mixColors(amber.deep, colors.red.deep, 0.35);
  const createFur = (base: string, shadowColor: string): FurColors => ({
    base,
    shade: mixColors(base, shadowColor, 0.24),
    light: mixColors(base, amber.pale, 0.85),
    blush: colors.isDark ? colors.red.base : mixColors(colors.red.light, colors.red.pale, 0.15)
  });
  switch (species) {
    case "bear":
      return createFur(mixColors(brown, amber.light, 0.18), black);
    case "fox":
      return createFur(mixColors(gold.dark, colors.red.base, 0.42), colors.red.deep);
    case "rabbit":
      return createFur(white, brown);
    case "cat":
      return createFur(mixColors(mixColors(black, white, 0.6), foliage.light, 0.15), black);
  }
}
