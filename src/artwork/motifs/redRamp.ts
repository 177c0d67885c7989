import { colord } from "colord";

import type { ArtColors, ColorRamp } from "../../types/artwork";

/** Returns a ramp for cheeks and red fruit: `petal`, or `gold` in a palette whose `petal` is blue. */
export function getRedRamp({ petal, gold }: ArtColors): ColorRamp {
  const { r: red, b: blue } = colord(petal.base).toRgb();
  return red > blue ? petal : gold;
}
