import type { PhotoTransform, StickerPlacement, StickerTransform } from "./card";
import type { SlotField } from "./catalog";
import type { Point } from "./geometry";
import type { ScenePhoto } from "./scene";

export type EditorTab = "text" | "event" | "photo" | "style" | "decor" | "size";

export type DecorSection = "stickers" | "frames" | "arrange";

export type EditorSheetName = "rename" | "ideas" | "recipients" | "date" | "time";

export type Selection =
  { kind: "text"; field: SlotField } | { kind: "photo" } | { kind: "sticker"; placementId: string };

/** The total change that a gesture or a button applies. */
export type TransformDelta = {
  /** In card units. */
  translation: Point;
  /** A factor. */
  scale: number;
  /** Degrees, clockwise. */
  rotation: number;
};

/** What a gesture acts on, as it was when the gesture started. */
export type GestureTarget =
  | { kind: "photo"; photo: ScenePhoto }
  | { kind: "sticker"; placement: StickerPlacement }
  | { kind: "stickerHandle"; placement: StickerPlacement; handleOffset: Point };

export type SnapGuides = {
  verticalCenter: boolean;
  horizontalCenter: boolean;
  rightAngle: boolean;
};

/** A transform that is shown on the canvas but not yet committed to the card. */
export type DraftTransform =
  | { kind: "photo"; transform: PhotoTransform }
  | { kind: "sticker"; placementId: string; transform: StickerTransform };
