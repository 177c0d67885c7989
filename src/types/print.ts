import type { Point, Rect, Size } from "./geometry";

export type PaperKey = "a4" | "letter";

export type PrintLayoutKey = "cardOnly" | "onePerSheet" | "twoPerSheet" | "fourPerSheet" | "folded";

// Every length below is in points (1/72 inch), measured from the page's top-left corner.

export type PrintArea = {
  /** The area that the content covers after rotation. */
  rect: Rect;
  /** Degrees, clockwise. */
  rotation: 0 | 90 | 180;
};

export type PrintPlacement<Content> = PrintArea & { content: Content };

export type PrintMark = { start: Point; end: Point };

/** `Content` is a `Scene` on screen and the path of that scene's capture in a PDF. */
export type PrintPage<Content> = Size & {
  placements: PrintPlacement<Content>[];
  marks: PrintMark[];
};
