import { colord } from "colord";

import type { ArtColors, ColorRamp } from "../../../types/artwork";

/** `berry` is whichever of `petal` and `gold` is nearer to red, and `contrast` is the other. */
type PartyRamps = { berry: ColorRamp; contrast: ColorRamp };

function getHueDistanceFromRed(ramp: ColorRamp): number {
  return 180 - Math.abs(colord(ramp.base).hue() - 180);
}

/** Keeps strawberries, flames and cheeks warm in a palette whose `petal` is blue. */
export function getPartyRamps({ petal, gold }: ArtColors): PartyRamps {
  return getHueDistanceFromRed(petal) <= getHueDistanceFromRed(gold)
    ? { berry: petal, contrast: gold }
    : { berry: gold, contrast: petal };
}
