import type { Rect } from "../../types/geometry";

type RectStyle = { position: "absolute"; left: number; top: number; width: number; height: number };

/** Positions a view at `rect`. `unitSize` is the number of layout points per unit of `rect`. */
export function getRectStyle(rect: Rect, unitSize: number): RectStyle {
  "worklet";
  return {
    position: "absolute",
    left: rect.x * unitSize,
    top: rect.y * unitSize,
    width: rect.width * unitSize,
    height: rect.height * unitSize
  };
}
