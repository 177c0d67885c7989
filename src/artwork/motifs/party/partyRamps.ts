import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { getRedRamp } from "../redRamp";

/** `berry` is whichever of `petal` and `gold` is nearer to red, and `contrast` is the other. */
type PartyRamps = { berry: ColorRamp; contrast: ColorRamp };

/** Keeps strawberries and cheeks warm in a palette whose `petal` is blue. */
export function getPartyRamps(colors: ArtColors): PartyRamps {
  const berry = getRedRamp(colors);
  return { berry, contrast: berry === colors.petal ? colors.gold : colors.petal };
}
