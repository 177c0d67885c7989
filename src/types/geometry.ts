export type Point = { x: number; y: number };

export type Size = { width: number; height: number };

/** `x` and `y` are the top-left corner. */
export type Rect = Point & Size;
