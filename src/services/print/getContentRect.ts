import { rotateSize } from "./pageSize";
import type { Rect } from "../../types/geometry";
import type { PrintArea } from "../../types/print";
import { createCenteredRect, getRectCenter } from "../geometry/rects";

/** Returns the upright rectangle that covers `rect` once it is rotated about its center. */
export function getContentRect({ rect, rotation }: PrintArea): Rect {
  return createCenteredRect(getRectCenter(rect), rotateSize(rect, rotation));
}
