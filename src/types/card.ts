export type SizeKey = "square" | "portrait" | "a5" | "a4" | "letter";
export type Alignment = "left" | "center" | "right";
export type Spacing = "tight" | "normal" | "loose";
export type CardStatus = "active" | "trashed";

/** The fields of the Editor's Text tab. */
export type TextField = "heading" | "recipient" | "message" | "sender";

export type PhotoTransform = {
  /** Offset of the crop center from the photo's center, as a fraction of the photo's width. */
  x: number;
  /** Offset of the crop center from the photo's center, as a fraction of the photo's height. */
  y: number;
  /** Zoom factor. At 1 the photo is the smallest size that covers its slot. */
  scale: number;
};

export type StickerTransform = {
  /** Center, as a fraction of the card's width. */
  x: number;
  /** Center, as a fraction of the card's height. */
  y: number;
  scale: number;
  /** Degrees, clockwise. */
  rotation: number;
};

export type StickerPlacement = StickerTransform & {
  id: string;
  cardId: string;
  stickerId: string;
  /** A higher value is drawn in front. */
  z: number;
};

/** Timestamps are ISO 8601 strings in UTC. */
export type Card = {
  id: string;
  title: string;
  /** `null` selects the blank canvas. */
  designId: string | null;
  heading: string;
  recipient: string;
  /** Export makes one card for `recipient` and one for each entry. Omitted when empty. */
  additionalRecipients?: string[];
  message: string;
  sender: string;
  /** YYYY-MM-DD, without a time zone. */
  eventDate: string | null;
  /** HH:mm, without a time zone. */
  eventTime: string | null;
  eventLocation: string | null;
  photoId: string | null;
  photoTransform: PhotoTransform;
  paletteId: string;
  typeStyleId: string;
  alignment: Alignment;
  spacing: Spacing;
  frameId: string | null;
  sizeKey: SizeKey;
  stickers: StickerPlacement[];
  status: CardStatus;
  trashedAt: string | null;
  createdAt: string;
  updatedAt: string;
};

export type PhotoAsset = {
  id: string;
  /** Relative to the app's document directory, for example `photos/<id>.jpg`. */
  localPath: string;
  width: number;
  height: number;
  mime: string;
  createdAt: string;
};

/** `photo` is the asset that `card.photoId` refers to. */
export type CardWithPhoto = { card: Card; photo: PhotoAsset | null };
