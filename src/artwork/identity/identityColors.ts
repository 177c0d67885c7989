import { getPalette } from "../../data/palettes";
import { colors } from "../../theme/theme";
import type { ArtColors } from "../../types/artwork";
import type { Palette } from "../../types/catalog";
import { getArtColors } from "../artColors";

const BRAND_PALETTE: Palette = {
  id: "brand",
  name: "Brand",
  background: colors.background,
  primary: colors.focus,
  accent: colors.ornament,
  secondary: colors.action,
  text: colors.textPrimary
};

/** `brand` has the theme's deep blue, gold and soft blue as primary, accent and secondary. */
export function getIdentityColors(): { brand: ArtColors; peony: ArtColors } {
  return { brand: getArtColors(BRAND_PALETTE), peony: getArtColors(getPalette("peony")) };
}
