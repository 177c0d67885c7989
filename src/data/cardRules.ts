import type { Alignment, PhotoTransform, Spacing, TextField } from "../types/card";
import type { SlotField } from "../types/catalog";

/** In UTF-16 code units, which is what `TextInput`'s `maxLength` counts. */
export const MAX_TEXT_LENGTHS = {
  title: 60,
  heading: 60,
  recipient: 40,
  message: 600,
  sender: 40,
  eventLocation: 120
} as const;

export const MAX_ADDITIONAL_RECIPIENT_COUNT = 200;

export const MAX_STICKER_COUNT = 50;
export const MIN_STICKER_SCALE = 0.2;
export const MAX_STICKER_SCALE = 3;
/** Side of a sticker at scale 1, in card units. */
export const STICKER_BASE_SIZE = 200;

export const MAX_PHOTO_LONG_EDGE_PX = 4000;
export const MIN_PHOTO_SCALE = 1;
export const MAX_PHOTO_SCALE = 4;
export const DEFAULT_PHOTO_TRANSFORM: PhotoTransform = { x: 0, y: 0, scale: MIN_PHOTO_SCALE };

export const ALIGNMENTS: readonly Alignment[] = ["left", "center", "right"];
export const SPACINGS: readonly Spacing[] = ["tight", "normal", "loose"];
export const TEXT_FIELDS: readonly TextField[] = ["heading", "recipient", "message", "sender"];
/** In reading order. */
export const SLOT_FIELDS: readonly SlotField[] = [
  "heading",
  "recipient",
  "message",
  "event",
  "sender"
];
