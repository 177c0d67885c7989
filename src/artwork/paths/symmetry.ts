import type { Placement } from "./placement";

/** With `repeatPath`, draws a shape and its reflection about the vertical axis. */
export const MIRRORED_PAIR: readonly Placement[] = [
  { x: 0, y: 0 },
  { x: 0, y: 0, isMirrored: true }
];
