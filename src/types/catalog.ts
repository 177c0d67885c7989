import type { Alignment, SizeKey, TextField } from "./card";
import type { Rect, Size } from "./geometry";

export type DesignCategory =
  "birthday" | "thankYou" | "congratulations" | "invitation" | "everyday";

/** PostScript names of the fonts that cards use. */
export type CardFont =
  | "PlayfairDisplay-Bold"
  | "Lora-Regular"
  | "Lora-Italic"
  | "GreatVibes-Regular"
  | "Nunito-Black"
  | "Nunito-SemiBold";

/** Text uses only `text` and `primary`. */
export type Palette = {
  id: string;
  name: string;
  background: string;
  primary: string;
  accent: string;
  secondary: string;
  text: string;
};

export type TypeStyle = {
  id: string;
  name: string;
  headingFont: CardFont;
  recipientFont: CardFont;
  bodyFont: CardFont;
  /** Multiplies a layout's heading size, so that all heading fonts look equally large. */
  headingScale: number;
  /** In em. */
  headingLineHeight: number;
};

export type OutputSize = {
  key: SizeKey;
  name: string;
  /** Dimensions of the PNG. */
  pixels: Size;
  /** Dimensions of the PDF page. */
  millimeters: Size;
  /** The unit in which users see the PDF dimensions. */
  displayUnit: "mm" | "in";
  /** A paper size's PNG carries 300 dpi metadata. */
  isPaper: boolean;
};

export type SlotField = TextField | "event";

/** The non-empty `fields` of a slot are stacked in order and share its height. */
export type TextSlot = {
  fields: readonly SlotField[];
  rect: Rect;
  /** Defaults to "center". */
  verticalAlignment?: "top" | "center" | "bottom";
};

export type PhotoShape = "rectangle" | "rounded" | "arch" | "circle";

export type PhotoSlot = {
  rect: Rect;
  shape: PhotoShape;
  /** Width ÷ height; 1 for a circle. The photo is the largest such rectangle inside `rect`. */
  aspectRatio?: number;
  /** Degrees, clockwise about the center. */
  rotation?: number;
};

/** Base sizes in card units. Recipient, event and sender sizes derive from `body`. */
export type FontSizes = { heading: number; body: number };

/** Rectangles are normalized: fractions of the card's width and height. */
export type Layout = {
  /** Each `SlotField` appears in exactly one slot. */
  textSlots: readonly TextSlot[];
  photoSlot?: PhotoSlot;
  fontSizes: FontSizes;
};

export type LayoutPair = {
  withoutPhoto: Layout;
  withPhoto: Layout & { photoSlot: PhotoSlot };
};

/** What a new card starts from: a `Design` or the blank canvas. */
export type Template = {
  id: string | null;
  name: string;
  defaultHeading: string;
  defaultMessage: string;
  defaultPaletteId: string;
  defaultTypeStyleId: string;
  defaultFrameId: string | null;
  defaultAlignment: Alignment;
  defaultSizeKey: SizeKey;
  /** `tall` serves Portrait, A5, A4 and Letter. */
  layout: { square: LayoutPair; tall: LayoutPair };
};

/** `id` is also the key of the design's background art in src/artwork/backgrounds. */
export type Design = Template & { id: string; category: DesignCategory };

/** `id` is also the key of the drawing in src/artwork/frames. */
export type Frame = { id: string; name: string };

export type StickerGroup = { id: string; name: string };

/** `id` is also the key of the drawing in src/artwork/stickers. */
export type Sticker = { id: string; name: string; groupId: string };

export type MessageTone = "warm" | "playful" | "short";

/** A tone that does not suit the occasion has no messages. */
export type Occasion = {
  id: string;
  name: string;
  messages: Record<MessageTone, readonly string[]>;
};
