import type { Rect, Size } from "../../types/geometry";
import { fitRect } from "../geometry/rects";

// In layout points.
const STAGE_PADDING = 12;
const CORNER_BUTTON_SIZE = 48;

/** Returns the card's largest rectangle that clears the button in the stage's bottom corner. */
export function fitCardToStage(cardSize: Size, { width, height }: Size): Rect {
  const besideButton = fitRect(cardSize, {
    x: CORNER_BUTTON_SIZE,
    y: STAGE_PADDING,
    width: width - 2 * CORNER_BUTTON_SIZE,
    height: height - 2 * STAGE_PADDING
  });
  const aboveButton = fitRect(cardSize, {
    x: STAGE_PADDING,
    y: STAGE_PADDING,
    width: width - 2 * STAGE_PADDING,
    height: height - STAGE_PADDING - CORNER_BUTTON_SIZE
  });
  return aboveButton.width > besideButton.width ? aboveButton : besideButton;
}
