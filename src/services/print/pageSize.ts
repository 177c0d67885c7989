import { getOutputSize } from "../../data/outputSizes";
import { LETTER_PAPER_REGIONS } from "../../data/printLayouts";
import type { SizeKey } from "../../types/card";
import type { Size } from "../../types/geometry";
import type { PaperKey, PrintArea } from "../../types/print";
import { scaleSize } from "../geometry/rects";

export const POINTS_PER_INCH = 72;
export const POINTS_PER_MILLIMETER = POINTS_PER_INCH / 25.4;

/** Returns the dimensions of `sizeKey` in points. */
export function getPageSize(sizeKey: SizeKey): Size {
  return scaleSize(getOutputSize(sizeKey).millimeters, POINTS_PER_MILLIMETER);
}

export function getDefaultPaperKey(regionCode: string | null): PaperKey {
  return LETTER_PAPER_REGIONS.includes(regionCode ?? "") ? "letter" : "a4";
}

/** Swaps width and height for a quarter turn. */
export function rotateSize({ width, height }: Size, rotation: PrintArea["rotation"]): Size {
  return rotation === 90 ? { width: height, height: width } : { width, height };
}
