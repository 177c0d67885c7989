import { getOutputSize } from "../../data/outputSizes";
import type { SizeKey } from "../../types/card";
import type { Rect, Size } from "../../types/geometry";
import { insetRect } from "../geometry/rects";

/** Every size is at least as tall as it is wide, so the width is the short side. */
export const CARD_WIDTH = 1000;

const SAFE_MARGIN = 0.05 * CARD_WIDTH;

/** Returns the card's dimensions in card units. */
export function getCardSize(sizeKey: SizeKey): Size {
  const { width, height } = getOutputSize(sizeKey).pixels;
  return { width: CARD_WIDTH, height: (CARD_WIDTH * height) / width };
}

export function getSafeArea({ width, height }: Size): Rect {
  return insetRect({ x: 0, y: 0, width, height }, SAFE_MARGIN);
}

/** Returns whole pixel dimensions with the aspect ratio of `cardSize`. */
export function getPixelSize(cardSize: Size, pixelWidth: number): Size {
  return { width: pixelWidth, height: Math.round((pixelWidth * cardSize.height) / cardSize.width) };
}
