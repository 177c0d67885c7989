import type { Alignment, PhotoAsset, PhotoTransform, SizeKey, StickerPlacement } from "./card";
import type { CardFont, FontSizes, Palette, PhotoShape, SlotField, TextSlot } from "./catalog";
import type { Rect, Size } from "./geometry";

// Every length in this file is in card units: the card's short side, its width, is 1000.

export type DeviceLocale = {
  /** BCP 47 tag, for example "en-US". */
  languageTag: string;
  /** ISO 3166 code, for example "US". */
  regionCode: string | null;
  /** `null` when the device does not report the setting; `languageTag` then decides. */
  uses24HourClock: boolean | null;
};

export type ResolvedPhotoSlot = { rect: Rect; shape: PhotoShape; rotation: number };

/** A `Layout` converted to card units for one output size. */
export type ResolvedLayout = Size & {
  textSlots: readonly TextSlot[];
  photoSlot: ResolvedPhotoSlot | null;
  fontSizes: FontSizes;
};

export type WritingDirection = "ltr" | "rtl";

export type SceneTextLine = { text: string; rect: Rect; direction: WritingDirection };

/** The "event" field yields up to two blocks: date and time, then location. */
export type SceneTextBlock = {
  field: SlotField;
  font: CardFont;
  fontSize: number;
  color: string;
  /**
   * The point of a line's rectangle that its text is pinned to: the center when widths are exact,
   * the aligned edge when they are estimates.
   */
  anchor: Alignment;
  /** The union of the lines' rectangles. */
  bounds: Rect;
  lines: SceneTextLine[];
};

export type ScenePhoto = { asset: PhotoAsset; slot: ResolvedPhotoSlot; transform: PhotoTransform };

export type SceneWarning =
  | { kind: "textCutOff"; field: SlotField }
  | { kind: "textOutsideMargin"; field: SlotField }
  | { kind: "stickerOutsideMargin"; placementId: string };

/** Everything that `CardCanvas` needs to draw one side of a card. */
export type Scene = Size & {
  sizeKey: SizeKey;
  designId: string | null;
  frameId: string | null;
  palette: Palette;
  safeArea: Rect;
  photo: ScenePhoto | null;
  textBlocks: SceneTextBlock[];
  /** Ornamental rules, such as the one above the event details. */
  dividers: Rect[];
  /** In drawing order, back to front. */
  stickers: StickerPlacement[];
  warnings: SceneWarning[];
};
