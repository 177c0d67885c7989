import type { FilePath } from "./files";
import type { Point, Rect, Size } from "./geometry";

// Every length in this file is in points (1/72 inch), measured from the page's top-left corner.

export type PrintImage = {
  /** A JPEG capture of one side of a card. */
  path: FilePath;
  /** The area that the image covers after rotation. */
  rect: Rect;
  /** Degrees, clockwise. */
  rotation: 0 | 90 | 180;
};

export type PrintMark = { kind: "cut" | "fold"; start: Point; end: Point };

export type PrintPage = Size & { images: PrintImage[]; marks: PrintMark[] };
